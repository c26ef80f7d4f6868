import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {setFooterHeight} from '../store';
import {GUTTER, useTheme} from '../theme';

/** Holds a screen's sticky buttons above the home indicator, and keeps toasts off them. */
export function ScreenFooter({hasBorder = false, style, children}) {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (height === 0) {
        return undefined;
      }
      dispatch(setFooterHeight(height));
      return () => dispatch(setFooterHeight(0));
    }, [dispatch, height]),
  );

  return (
    <View
      testID="screen-footer"
      style={[
        styles.footer,
        hasBorder && styles.border,
        {
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom + 4, 12),
        },
        style,
      ]}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: 10, paddingHorizontal: GUTTER, paddingTop: 12},
  border: {borderTopWidth: 1},
});
