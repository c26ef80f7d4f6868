import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getBottleDesign} from '../../components/bottle/bottleDesign';
import {BottleSilhouette} from '../../components/bottle/BottleSilhouette';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {PaletteBar} from '../../components/PaletteBar';
import {getCollectionHint} from '../../domain/matching/collectionHint';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {useStartScan} from '../../hooks/useStartScan';

export function HintSheet({fragrance, onClose}) {
  const {id, region, families, style, colorAffinity} = fragrance;
  const startScan = useStartScan();
  useFocusActivity('viewHint', id);

  function closeAndScan() {
    onClose();
    startScan();
  }

  return (
    <BottomSheet title="Not found yet" onClose={onClose}>
      <View style={styles.hint}>
        <BottleSilhouette design={getBottleDesign(fragrance)} height={128} />
        <View style={styles.text}>
          <AppText variant="eyebrow" color="accent">
            {region} · {families[0]} · {style}
          </AppText>
          <AppText variant="bodyMedium">{getCollectionHint(fragrance)}</AppText>
          <PaletteBar paletteHex={colorAffinity} />
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        A scent joins your Atlas when a scan shows it, or when it is your Scent
        of the Day.
      </AppText>
      <Button
        icon="camera-outline"
        label="Scan a photo"
        onPress={closeAndScan}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1, gap: 8},
});
