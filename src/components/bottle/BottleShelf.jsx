import {StyleSheet, View} from 'react-native';
import {FAMILY_STYLES, PROGRESS_GRADIENT, useTheme} from '../../theme';
import {Glow} from '../Gradient';
import {Bottle} from './Bottle';
import {BottleSilhouette} from './BottleSilhouette';

const LEFT_DESIGN = {body: 'tall', cap: 'block'};
const CENTER_DESIGN = {
  body: 'pebble',
  cap: 'sphere',
  finish: 'rose',
  color: FAMILY_STYLES.floral.color,
};
const RIGHT_DESIGN = {body: 'drop', cap: 'sphere'};

/** The picture of empty states: one bottle between two that are missing. */
export function BottleShelf() {
  const {colors} = useTheme();

  return (
    <View style={styles.shelf}>
      <Glow color={PROGRESS_GRADIENT[1]} opacity={0.22} />
      <View style={styles.bottles}>
        <BottleSilhouette design={LEFT_DESIGN} height={108} />
        <View style={styles.centerBottle}>
          <Bottle design={CENTER_DESIGN} height={156} />
        </View>
        <BottleSilhouette design={RIGHT_DESIGN} height={108} />
      </View>
      <View style={[styles.board, {backgroundColor: colors.primary}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {width: 264},
  bottles: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: -8,
  },
  centerBottle: {marginHorizontal: -8, marginBottom: -4},
  board: {height: 6, borderRadius: 3},
});
