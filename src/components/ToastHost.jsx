import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {
  dismissToast,
  selectFooterHeight,
  selectToast,
  undoRemoval,
} from '../store';
import {GUTTER, RADIUS, RAISED_SHADOW, useTheme} from '../theme';
import {AppText} from './AppText';
import {FadeIn} from './FadeIn';
import {TextButton} from './TextButton';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 60;
const TOAST_MARGIN = 8;

/** Draws the current toast, if there is one. */
export function Toast() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerHeight = useSelector(selectFooterHeight);
  const toast = useSelector(selectToast);
  if (!toast) {
    return null;
  }
  const coveredHeight = Math.max(
    footerHeight,
    insets.bottom + Math.max(TAB_BAR_CLEARANCE, keyboardHeight),
  );

  const {id, message, canUndo} = toast;
  return (
    <FadeIn
      key={id}
      testID="toast"
      style={[
        styles.position,
        !canUndo && styles.passThrough,
        {bottom: coveredHeight + TOAST_MARGIN},
      ]}>
      <View
        role="alert"
        style={[styles.toast, {backgroundColor: colors.toast}]}>
        <AppText variant="bodyMedium" color="onHero" style={styles.message}>
          {message}
        </AppText>
        {canUndo && (
          <TextButton
            label="Undo"
            color="heroHighlight"
            textVariant="bodyStrong"
            onPress={() => dispatch(undoRemoval())}
          />
        )}
      </View>
    </FadeIn>
  );
}

/** Draws, announces and dismisses toasts. The app has one host. */
export function ToastHost() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.canUndo
      ? UNDO_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timer = setTimeout(
      () => dispatch(dismissToast(toast.id)),
      durationMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return <Toast />;
}

const styles = StyleSheet.create({
  position: {position: 'absolute', left: GUTTER, right: GUTTER},
  passThrough: {pointerEvents: 'none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.card,
    boxShadow: RAISED_SHADOW,
  },
  message: {flex: 1, paddingVertical: 14},
});
