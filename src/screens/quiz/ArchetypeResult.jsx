import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Bottle} from '../../components/bottle/Bottle';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FadeIn} from '../../components/FadeIn';
import {FamilyChips} from '../../components/FamilyChips';
import {Gradient} from '../../components/Gradient';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ARCHETYPES} from '../../data/archetypes';
import {STARTER_MATCH_COUNT} from '../../domain/quota';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {
  selectArchetype,
  selectIsPro,
  selectRemainingMatchCount,
} from '../../store';
import {
  DOUBLE_TAP_INTERVAL_MS,
  FAMILY_STYLES,
  getBackdropGradient,
  useTheme,
} from '../../theme';

export function ArchetypeResult({isRetake, onContinue}) {
  const {colors, isDark} = useTheme();
  const {height} = useSafeAreaFrame();
  const isShortScreen = useIsShortScreen();
  const {name, description, families} =
    ARCHETYPES[useSelector(selectArchetype)];
  const isPro = useSelector(selectIsPro);
  const remainingMatchCount = useSelector(selectRemainingMatchCount);
  const hasStarterMatches =
    !isRetake && !isPro && remainingMatchCount >= STARTER_MATCH_COUNT;
  const [main, left, right] = families.map(family => FAMILY_STYLES[family]);
  const [, tint] = getBackdropGradient(main.color, isDark);
  const bottleHeight = Math.min(height * (isShortScreen ? 0.21 : 0.29), 250);
  const [canContinue, setCanContinue] = useState(false);
  useAnnouncement(`Your scent archetype is ${name}`);

  // The button takes the position of Continue, where a double tap would skip this page.
  useEffect(() => {
    const timer = setTimeout(setCanContinue, DOUBLE_TAP_INTERVAL_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      <Gradient colors={[tint, tint, colors.background, colors.background]} />
      <ScreenBody style={styles.body}>
        <AppText isCentered variant="eyebrow" color="accent">
          Your scent archetype
        </AppText>
        <FadeIn style={styles.bottles}>
          <Bottle design={left.bottle} height={bottleHeight * 0.6} />
          <View style={styles.mainBottle}>
            <Bottle design={main.bottle} height={bottleHeight} />
          </View>
          <Bottle design={right.bottle} height={bottleHeight * 0.6} />
        </FadeIn>
        <AppText isCentered role="heading" variant="display">
          {name}
        </AppText>
        <AppText isCentered color="textMuted" style={styles.description}>
          {description}
        </AppText>
        <FamilyChips families={families} style={styles.families} />
        {hasStarterMatches && (
          <Card>
            <ListRow
              icon="gift-outline"
              title={`${STARTER_MATCH_COUNT} photo matches to start`}
              subtitle="Then one free match every day"
            />
          </Card>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isRetake ? 'Keep exploring' : 'Start exploring'}
          disabled={!canContinue}
          onPress={onContinue}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {justifyContent: 'center', paddingTop: 16},
  bottles: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: 4,
  },
  mainBottle: {marginHorizontal: -24, marginBottom: -10},
  description: {paddingHorizontal: 16},
  families: {justifyContent: 'center', marginTop: 4, marginBottom: 12},
});
