import {Fragment, useState} from 'react';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRowButton} from '../../components/ListRow';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import LICENSES from '../../data/licenses.json';

export function LicensesScreen() {
  const [openEntry, setOpenEntry] = useState(null);

  return (
    <Screen>
      <ScreenHeader title="Licenses" />
      <ScreenBody hasBottomInset>
        <AppText color="textMuted">
          Tincture is built with these open-source works.
        </AppText>
        <Card>
          {LICENSES.map((entry, index) => (
            <Fragment key={entry.name}>
              {index > 0 && <Divider />}
              <ListRowButton
                title={entry.name}
                subtitle={entry.license}
                onPress={() => setOpenEntry(entry)}
              />
            </Fragment>
          ))}
        </Card>
      </ScreenBody>
      {openEntry && (
        <BottomSheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <AppText variant="caption" color="textMuted">
            {openEntry.text}
          </AppText>
        </BottomSheet>
      )}
    </Screen>
  );
}
