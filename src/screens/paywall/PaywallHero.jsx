import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Bottle} from '../../components/bottle/Bottle';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {Sparkles} from '../../components/Sparkles';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {FAMILY_STYLES, GUTTER, HERO_GRADIENT} from '../../theme';

const HEADLINES = {
  quota: "Don't wait for tomorrow",
  wardrobe: 'Room for every favorite',
  lockedMatches: 'See all five matches',
  upgrade: 'A scent for every photo',
};
const BENEFITS = [
  'Unlimited matches',
  'All 5 results per scan',
  'Unlimited Wardrobe',
  'Rematch in any mood',
];
const BOTTLE_DESIGN = {
  ...FAMILY_STYLES.amber.bottle,
  color: FAMILY_STYLES.citrus.color,
};

export function PaywallHero({reason}) {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.hero}>
      <Gradient colors={HERO_GRADIENT} />
      <View style={styles.text}>
        <AppText variant="eyebrow" color="heroHighlight">
          Tincture Pro
        </AppText>
        <AppText
          role="heading"
          variant={isShortScreen ? 'title' : 'display'}
          color="onHero"
          style={styles.headline}>
          {HEADLINES[reason]}
        </AppText>
        {isShortScreen ? (
          <AppText variant="caption" color="onHero">
            {BENEFITS.join(' · ')}
          </AppText>
        ) : (
          BENEFITS.map(benefit => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="check" size={18} color="heroHighlight" />
              <AppText color="onHero" style={styles.benefitText}>
                {benefit}
              </AppText>
            </View>
          ))
        )}
      </View>
      {!isLargeText && (
        <View>
          <Sparkles />
          <Bottle design={BOTTLE_DESIGN} height={isShortScreen ? 96 : 184} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingBottom: 20,
    backgroundColor: HERO_GRADIENT[1],
  },
  text: {flex: 1, gap: 6},
  headline: {marginBottom: 4},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 8},
  benefitText: {flex: 1},
});
