import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useGoBack} from '../../hooks/useGoBack';
import {TOUCH_TARGET, useTheme} from '../../theme';

/** A round Back button over the hero, and a full bar once the hero has scrolled away. */
export function DetailHeader({title, isOpaque}) {
  const goBack = useGoBack();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  if (!isOpaque) {
    return (
      <IconButton
        icon="chevron-left"
        label="Back"
        style={[
          styles.roundButton,
          {top: insets.top + 4, backgroundColor: colors.background},
        ]}
        onPress={goBack}
      />
    );
  }
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}>
      <ScreenHeader title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  roundButton: {
    position: 'absolute',
    zIndex: 1,
    left: 8,
    borderRadius: TOUCH_TARGET / 2,
  },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
  },
});
