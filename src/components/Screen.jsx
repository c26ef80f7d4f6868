import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, useTheme} from '../theme';

/** A screen's root. With `isFullBleed` the content handles the top inset itself. */
export function Screen({
  isFullBleed = false,
  hasTextInput = false,
  background = 'background',
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors[background]},
        !isFullBleed && {paddingTop: insets.top},
      ]}>
      {hasTextInput ? (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

/** A screen's scrolling content. Set `hasBottomInset` when no footer or tab bar follows it. */
export function ScreenBody({
  hasBottomInset = false,
  style,
  ...scrollViewProps
}) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.body,
        hasBottomInset && {paddingBottom: insets.bottom + GUTTER},
        style,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  body: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER,
  },
});
