import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function ScorePill({score, text = score}) {
  const {colors} = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={`Vibe Score ${score}`}
      style={[styles.pill, {backgroundColor: colors.hero}]}>
      <Icon name="creation" size={13} color="onHero" />
      <AppText variant="bodyStrong" color="onHero">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
});
