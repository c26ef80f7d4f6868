import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useThumbnailUri} from '../hooks/useThumbnailUri';
import {RADIUS} from '../theme';
import {PaletteBar} from './PaletteBar';

/** The scan's photo. Its palette lies underneath, and shows when the file is missing. */
export const ScanThumbnail = memo(function ScanThumbnail({scan, size}) {
  const uri = useThumbnailUri(scan.thumbnailPath);

  return (
    <View
      accessible
      role="img"
      aria-label={uri ? 'Your photo' : 'The colors of your photo'}
      style={[styles.frame, {width: size, height: size}]}>
      <PaletteBar
        paletteHex={scan.paletteHex}
        paletteWeights={scan.paletteWeights}
        style={{height: size}}
      />
      {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.card, overflow: 'hidden'},
});
