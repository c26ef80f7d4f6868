import {StyleSheet, View} from 'react-native';
import {useGoBack} from '../hooks/useGoBack';
import {TOUCH_TARGET} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {TextButton} from './TextButton';

/** A stack screen's bar. `isModal` shows Close in place of Back. */
export function ScreenHeader({
  title,
  isModal = false,
  color = 'text',
  onBack,
  children,
}) {
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        color={color}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText
            isCentered
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

export function HeaderTextButton(buttonProps) {
  return (
    <TextButton
      textVariant="bodyStrong"
      style={styles.textButton}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 8,
  },
  title: {flex: 1, paddingHorizontal: 4},
  textButton: {paddingHorizontal: 8},
  trailing: {minWidth: TOUCH_TARGET},
});
