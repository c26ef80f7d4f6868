import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PaletteBar} from '../../components/PaletteBar';
import {ScanThumbnail} from '../../components/ScanThumbnail';
import {getColorName} from '../../domain/analysis/colorNames';
import {getSceneName} from '../../domain/analysis/scenes';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useTheme} from '../../theme';

export function ScanSummary({scan, moodLabel, isRematch}) {
  const {sceneLabel, paletteHex, paletteWeights} = scan;
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const moodKind = isRematch ? 'Rematch' : 'Mood';

  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <ScanThumbnail scan={scan} size={104} />
      <View style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText variant="eyebrow" color="accent">
          {sceneLabel ? `${getSceneName(sceneLabel)} · ${moodKind}` : moodKind}
        </AppText>
        <AppText role="heading" variant="headline">
          {moodLabel}
        </AppText>
        <PaletteBar
          accessible
          role="img"
          aria-label={`Palette: ${paletteHex.map(hex => getColorName(hex)).join(', ')}`}
          paletteHex={paletteHex}
          paletteWeights={paletteWeights}
          style={[styles.palette, {borderColor: colors.border}]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 14, marginBottom: 4},
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {gap: 6},
  rowText: {flex: 1},
  palette: {height: 32, marginTop: 4, borderWidth: StyleSheet.hairlineWidth},
});
