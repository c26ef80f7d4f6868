import {Animated, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RadioCard, RadioMark} from '../../components/RadioCard';
import {SplitRow} from '../../components/SplitRow';
import {describePlan, PLANS} from '../../domain/planText';
import {useLoopingValue} from '../../hooks/useMotion';
import {RADIUS, useTheme} from '../../theme';

const PLAN_HEIGHT = 62;
const SHIMMER_DURATION_MS = 1200;

export function PlanList({products, selectedId, isDisabled, onSelect}) {
  const {colors} = useTheme();

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {products.map(product => {
        const {name, price, trial} = describePlan(product);
        const isSelected = product.id === selectedId;
        return (
          <RadioCard
            key={product.id}
            label={[name, price, trial].filter(Boolean).join(', ')}
            isSelected={isSelected}
            disabled={isDisabled}
            style={[
              styles.plan,
              isSelected && {backgroundColor: colors.primaryTint},
            ]}
            onPress={() => onSelect(product.id)}>
            <RadioMark isSelected={isSelected} />
            <SplitRow style={styles.text}>
              <View>
                <AppText variant="bodyStrong">{name}</AppText>
                {trial && (
                  <AppText variant="captionStrong" color="primary">
                    {trial}
                  </AppText>
                )}
              </View>
              <AppText variant="heading">{price}</AppText>
            </SplitRow>
          </RadioCard>
        );
      })}
    </View>
  );
}

export function PlanListPlaceholder() {
  const {colors} = useTheme();
  const opacity = useLoopingValue(SHIMMER_DURATION_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.4, 1],
  });

  return (
    <Animated.View style={[styles.list, {opacity}]}>
      {Object.keys(PLANS).map(plan => (
        <View
          key={plan}
          style={[styles.placeholder, {backgroundColor: colors.border}]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10, marginTop: 4},
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: PLAN_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: {flex: 1},
  placeholder: {height: PLAN_HEIGHT, borderRadius: RADIUS.card},
});
