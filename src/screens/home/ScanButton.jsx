import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {formatMatchesLeft} from '../../domain/formatting';
import {useStartScan} from '../../hooks/useStartScan';
import {
  selectCanScan,
  selectIsPro,
  selectRemainingMatchCount,
} from '../../store';
import {GUTTER, RADIUS, useTheme} from '../../theme';

export function ScanButton() {
  const {colors} = useTheme();
  const startScan = useStartScan();
  const canScan = useSelector(selectCanScan);
  const matchesLeft = formatMatchesLeft(
    useSelector(selectRemainingMatchCount),
    useSelector(selectIsPro),
  );
  const subtitle = canScan ? matchesLeft : `${matchesLeft} until tomorrow`;

  return (
    <Touchable
      aria-label={`Scan a photo, ${subtitle}`}
      style={[styles.button, {backgroundColor: colors.action}]}
      onPress={startScan}>
      <Icon name="camera-outline" size={28} color="onAction" />
      <View style={styles.text}>
        <AppText variant="heading" color="onAction">
          Scan a photo
        </AppText>
        <AppText variant="captionStrong" color="onAction">
          {subtitle}
        </AppText>
      </View>
      <Icon name="arrow-right" size={22} color="onAction" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  text: {flex: 1},
});
