import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {getShopLinks} from '../../domain/shopLinks';
import {useServices} from '../../hooks/useServices';
import {showToast} from '../../store';
import {withTimeout} from '../../store/promises';

const NETWORK_CHECK_TIMEOUT_MS = 1000;

export function ShopSection({fragrance}) {
  const dispatch = useDispatch();
  const {linking, locale, network} = useServices();

  async function openShop(url) {
    // When the check fails, the browser reports a missing connection itself.
    const isOffline = await withTimeout(
      network.isOffline(),
      NETWORK_CHECK_TIMEOUT_MS,
    ).catch(() => false);
    if (isOffline) {
      dispatch(showToast('No connection'));
    } else {
      linking
        .openUrl(url)
        .catch(() => dispatch(showToast("Couldn't open the shop")));
    }
  }

  return (
    <Section title="Where to buy">
      <View style={styles.links}>
        {getShopLinks(fragrance, locale.getRegionCode()).map(({label, url}) => (
          <Button
            key={url}
            isCompact
            role="link"
            variant="outline"
            icon="open-in-new"
            label={label}
            aria-label={`Search ${label}`}
            style={styles.link}
            onPress={() => openShop(url)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  link: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
