import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  Animated,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useMotion} from '../hooks/useMotion';
import {DURATION_MS, GUTTER, RADIUS, useTheme} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Toast} from './ToastHost';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Open while it is mounted. `onClose` runs after it has slid away. */
export function BottomSheet({title, onClose, children}) {
  const {colors} = useTheme();
  const {createTiming} = useMotion();
  const {height} = useSafeAreaFrame();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedValue(height);
  const scrimOpacity = translateY.interpolate({
    inputRange: [0, height],
    outputRange: [1, 0],
  });

  useEffect(() => {
    createTiming(translateY, 0, {duration: DURATION_MS.long}).start();
  }, [createTiming, translateY]);

  // A Modal would stay above the next screen, such as Home after a widget's link.
  useEffect(() => {
    if (!isFocused) {
      onClose();
    }
  }, [isFocused, onClose]);

  function closeSheet() {
    createTiming(translateY, height).start(() => onClose());
  }

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({translationY}) =>
      translateY.setValue(Math.max(translationY, 0)),
    onDeactivate: ({translationY, velocityY}) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        closeSheet();
      } else {
        createTiming(translateY, 0).start();
      }
    },
  });

  // A Modal is a separate native window, so it needs its own gesture root and toast.
  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      aria-label={title}
      testID="bottom-sheet"
      onRequestClose={closeSheet}>
      <GestureHandlerRootView
        style={[styles.root, {paddingTop: insets.top + GUTTER}]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: colors.scrim, opacity: scrimOpacity},
          ]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={closeSheet}
          />
        </Animated.View>
        <Animated.View
          style={[
            styles.sheet,
            {backgroundColor: colors.surface, transform: [{translateY}]},
          ]}
          onAccessibilityEscape={closeSheet}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View
                style={[styles.handle, {backgroundColor: colors.borderStrong}]}
              />
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close sheet"
                  color="textMuted"
                  onPress={closeSheet}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + GUTTER},
            ]}>
            {children}
          </ScrollView>
        </Animated.View>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 4,
  },
  title: {flex: 1},
  content: {gap: 12, paddingHorizontal: GUTTER},
});
