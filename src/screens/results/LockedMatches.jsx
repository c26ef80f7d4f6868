import {useNavigation} from '@react-navigation/native';
import {useId} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Svg, {Defs, FeGaussianBlur, Filter, G, Rect} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {formatCount} from '../../domain/formatting';
import {FAMILY_STYLES, RAISED_SHADOW, useTheme} from '../../theme';

// Android measures it in device pixels, up to 12.5.
const BLUR_DEVIATION = Platform.OS === 'android' ? 12.5 : 6;
const PLACEHOLDER_COLORS = [
  FAMILY_STYLES.citrus.color,
  FAMILY_STYLES.floral.color,
];

/** Blurred shapes only: nothing of the locked fragrance reaches the view tree. */
function BlurredCard({rank, bottleColor}) {
  const {colors} = useTheme();
  const filterId = useId();

  return (
    <Card
      accessible
      role="img"
      aria-label={`Match ${rank}, locked`}
      style={styles.blurredCard}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 112"
        preserveAspectRatio="none">
        <Defs>
          <Filter id={filterId}>
            <FeGaussianBlur stdDeviation={BLUR_DEVIATION} />
          </Filter>
        </Defs>
        <G opacity={0.75} filter={`url(#${filterId})`}>
          <Rect
            width="104"
            height="112"
            fill={bottleColor}
            fillOpacity={0.15}
          />
          <Rect
            x="43"
            y="18"
            width="18"
            height="20"
            rx="6"
            fill={colors.textMuted}
          />
          <Rect
            x="28"
            y="40"
            width="48"
            height="58"
            rx="14"
            fill={bottleColor}
            fillOpacity={0.8}
          />
          <Rect x="118" y="16" width="70" height="6" fill={colors.accent} />
          <Rect x="118" y="34" width="130" height="10" fill={colors.text} />
          <Rect x="118" y="60" width="200" height="6" fill={colors.textMuted} />
          <Rect x="118" y="88" width="120" height="7" fill={colors.primary} />
          <Rect
            x="294"
            y="14"
            width="50"
            height="26"
            rx="6"
            fill={colors.hero}
          />
        </G>
      </Svg>
    </Card>
  );
}

export function LockedMatches({shownCount, lockedCount}) {
  const navigation = useNavigation();

  return (
    <View style={styles.section}>
      <View style={[StyleSheet.absoluteFill, styles.blurredCards]}>
        {PLACEHOLDER_COLORS.slice(0, lockedCount).map((color, index) => (
          <BlurredCard
            key={color}
            rank={shownCount + index + 1}
            bottleColor={color}
          />
        ))}
      </View>
      <Card style={styles.prompt}>
        <View style={styles.title}>
          <Icon name="lock-outline" size={18} />
          <AppText variant="bodyStrong" style={styles.titleText}>
            {formatCount(lockedCount, 'more match', 'more matches')}
          </AppText>
        </View>
        <Button
          label={`See all ${shownCount + lockedCount} with Pro`}
          onPress={() =>
            navigation.navigate('Paywall', {reason: 'lockedMatches'})
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {minHeight: 236, paddingHorizontal: '12%', paddingVertical: 28},
  blurredCards: {gap: 12},
  blurredCard: {flex: 1},
  prompt: {gap: 10, padding: 14, boxShadow: RAISED_SHADOW},
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  titleText: {flexShrink: 1},
});
