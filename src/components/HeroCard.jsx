import {StyleSheet, View} from 'react-native';
import {HERO_GRADIENT, RADIUS} from '../theme';
import {HeroGradient} from './Gradient';

export function HeroCard({style, children}) {
  return (
    <View style={[styles.card, style]}>
      <HeroGradient />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: HERO_GRADIENT[1],
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
