import {useState} from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useMotion} from '../../hooks/useMotion';
import {useTheme} from '../../theme';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';

const ACTION_WIDTH = 96;
const FULL_SWIPE_DISTANCE = 220;
const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

/** A tappable card. A short swipe uncovers Delete, and a full swipe deletes at once. */
export function SwipeToDelete({
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}) {
  const {colors} = useTheme();
  const {createTiming} = useMotion();
  const translateX = useAnimatedValue(0);
  const [restingOffset, setRestingOffset] = useState(0);
  const [isDisplaced, setIsDisplaced] = useState(false);

  function animateToOffset(offset) {
    setRestingOffset(offset);
    createTiming(translateX, offset).start(({finished}) =>
      setIsDisplaced(!finished || offset !== 0),
    );
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-10, 10],
    failOffsetY: [-12, 12],
    onActivate: () => setIsDisplaced(true),
    onUpdate: ({translationX}) =>
      translateX.setValue(Math.min(restingOffset + translationX, 0)),
    onDeactivate: ({translationX, canceled}) => {
      const distance = -(restingOffset + translationX);
      if (distance > FULL_SWIPE_DISTANCE && !canceled) {
        onDelete();
      } else {
        animateToOffset(distance > ACTION_WIDTH / 2 ? -ACTION_WIDTH : 0);
      }
    },
  });

  return (
    <Card>
      {isDisplaced && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.underlay,
            {backgroundColor: colors.dangerFill},
          ]}>
          <Touchable
            aria-label={deleteLabel}
            style={styles.action}
            onPress={onDelete}>
            <Icon name="trash-can-outline" size={24} color="onHero" />
            <AppText variant="captionStrong" color="onHero">
              Delete
            </AppText>
          </Touchable>
        </View>
      )}
      <Animated.View
        style={{backgroundColor: colors.surface, transform: [{translateX}]}}>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false}>
            <Touchable
              aria-label={label}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              disabled={isDisplaced}
              onAccessibilityAction={onDelete}
              onPress={onPress}>
              {children}
            </Touchable>
            {restingOffset !== 0 && (
              <Pressable
                accessible={false}
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => animateToOffset(0)}
              />
            )}
          </View>
        </GestureDetector>
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  underlay: {flexDirection: 'row', justifyContent: 'flex-end'},
  action: {alignItems: 'center', justifyContent: 'center', width: ACTION_WIDTH},
});
