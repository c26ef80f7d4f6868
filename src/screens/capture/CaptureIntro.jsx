import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Illustration} from '../../components/Illustration';
import {RADIUS, RAISED_SHADOW, useTheme} from '../../theme';
import {ILLUSTRATIONS} from '../../theme/illustrations';

function ExamplePhoto({illustration, style}) {
  const {colors} = useTheme();
  const height = Math.min(useSafeAreaFrame().height * 0.195, 180);

  return (
    <View
      style={[
        styles.photo,
        {
          height,
          width: height * 0.76,
          borderColor: colors.onHero,
          backgroundColor: colors.onHero,
        },
        style,
      ]}>
      <Illustration illustration={illustration} />
    </View>
  );
}

export function CaptureIntro() {
  return (
    <View style={styles.intro}>
      <View style={styles.photos}>
        <ExamplePhoto illustration={ILLUSTRATIONS.outfit} style={styles.left} />
        <ExamplePhoto
          illustration={ILLUSTRATIONS.desert}
          style={styles.center}
        />
        <ExamplePhoto illustration={ILLUSTRATIONS.room} style={styles.right} />
      </View>
      <AppText isCentered role="heading" variant="headline">
        What does it smell like?
      </AppText>
      <AppText isCentered color="textMuted" style={styles.message}>
        Show Tincture an outfit, a room or a view. Its colors and mood lead to
        real fragrances.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 8},
  photos: {flexDirection: 'row', justifyContent: 'center', marginBottom: 32},
  photo: {
    borderWidth: 4,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: RAISED_SHADOW,
  },
  left: {transform: [{translateY: 14}, {rotate: '-9deg'}]},
  center: {zIndex: 1, marginHorizontal: '-9%'},
  right: {transform: [{translateY: 14}, {rotate: '9deg'}]},
  message: {paddingHorizontal: 12},
});
