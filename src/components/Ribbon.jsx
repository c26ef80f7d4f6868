import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';
import {AppText} from './AppText';

const RIBBON_HEIGHT = 20;

/** A notched label over the top left corner of a picture, which does not grow with the text size. */
export function Ribbon({label}) {
  const {colors} = useTheme();

  return (
    <View style={styles.ribbon}>
      <View style={[styles.band, {backgroundColor: colors.hero}]}>
        <AppText
          allowFontScaling={false}
          variant="eyebrow"
          color="onHero"
          style={styles.label}>
          {label}
        </AppText>
      </View>
      <Svg width={8} height={RIBBON_HEIGHT} style={styles.notch}>
        <Path d="M0 0H8L2 10L8 20H0Z" fill={colors.hero} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {position: 'absolute', top: 8, left: 0, flexDirection: 'row'},
  band: {
    height: RIBBON_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 3,
  },
  label: {fontSize: 10, letterSpacing: 0.4},
  notch: {marginLeft: -0.5},
});
