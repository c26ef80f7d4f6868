import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getBackdropGradient, useTheme} from '../../theme';
import {Gradient} from '../Gradient';
import {Bottle} from './Bottle';
import {getBottleDesign} from './bottleDesign';

/** A fragrance's bottle on a backdrop of its own color. */
export const BottlePanel = memo(function BottlePanel({
  fragrance,
  bottleHeight,
  isSimplified = false,
  style,
}) {
  const {isDark} = useTheme();
  const design = getBottleDesign(fragrance);
  const backdrop = getBackdropGradient(design.color, isDark);

  return (
    <View style={[styles.panel, {backgroundColor: backdrop[1]}, style]}>
      {!isSimplified && <Gradient colors={backdrop} />}
      <Bottle
        design={design}
        height={bottleHeight}
        isSimplified={isSimplified}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {alignItems: 'center', justifyContent: 'center'},
});
