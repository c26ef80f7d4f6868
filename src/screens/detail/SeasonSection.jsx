import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Section} from '../../components/Section';
import {SEASONS} from '../../data/taxonomy';
import {capitalizeText} from '../../domain/formatting';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useTheme} from '../../theme';

const SEASON_ICONS = {
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
};

function SeasonTile({season, isRecommended}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const name = capitalizeText(season);
  const color = isRecommended ? 'primary' : 'textMuted';

  return (
    <Card
      accessible
      role="img"
      aria-label={`${name}: ${isRecommended ? 'recommended' : 'less suited'}`}
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        isRecommended && {
          backgroundColor: colors.primaryTint,
          borderColor: colors.primary,
        },
      ]}>
      <Icon name={SEASON_ICONS[season]} color={color} />
      <AppText
        variant={isRecommended ? 'captionStrong' : 'caption'}
        color={color}>
        {name}
      </AppText>
      {isRecommended && (
        <View style={styles.checkMark}>
          <Icon name="check" size={12} color="primary" />
        </View>
      )}
    </Card>
  );
}

export function SeasonSection({fragrance}) {
  return (
    <Section title="When to wear it" detail={capitalizeText(fragrance.style)}>
      <View style={styles.tiles}>
        {SEASONS.map(season => (
          <SeasonTile
            key={season}
            season={season}
            isRecommended={fragrance.season.includes(season)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
  },
  wideTile: {flexBasis: '40%'},
  checkMark: {position: 'absolute', top: 5, right: 6},
});
