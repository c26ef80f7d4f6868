import {StyleSheet} from 'react-native';
import {DeferredContent} from '../../components/DeferredContent';
import {IconButton} from '../../components/IconButton';
import {QuestSection} from '../../components/QuestSection';
import {Screen, ScreenBody} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {DailyScentCard} from './DailyScentCard';
import {RecentScans} from './RecentScans';
import {ScanButton} from './ScanButton';
import {StreakCard} from './StreakCard';
import {StreakNotice} from './StreakNotice';

export function HomeScreen({navigation}) {
  return (
    <Screen>
      <TabHeader title="Tincture" color="primary">
        <IconButton
          icon="cog-outline"
          label="Settings"
          style={styles.settingsButton}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScreenBody>
        <DailyScentCard />
        <ScanButton />
        <StreakNotice />
        <StreakCard />
        <QuestSection period="daily" />
        <DeferredContent>
          <RecentScans />
        </DeferredContent>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settingsButton: {marginRight: -8},
});
