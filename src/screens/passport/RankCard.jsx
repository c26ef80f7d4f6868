import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {SplitRow} from '../../components/SplitRow';
import {Touchable} from '../../components/Touchable';
import {ARCHETYPES} from '../../data/archetypes';
import {formatNumber} from '../../domain/formatting';
import {MAX_FREEZE_COUNT} from '../../domain/game/streak';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {
  selectArchetype,
  selectAtlasProgress,
  selectLevelProgress,
  selectStreak,
} from '../../store';
import {useTheme} from '../../theme';
import {RanksSheet} from './RanksSheet';

function Statistic({label, value}) {
  const isLargeText = useIsLargeText();

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value}`}
      style={[styles.statistic, isLargeText && styles.wideStatistic]}>
      <AppText variant="title" color="onHero">
        {value}
      </AppText>
      <AppText variant="footnote" color="onHeroMuted">
        {label}
      </AppText>
    </View>
  );
}

export function RankCard() {
  const {colors} = useTheme();
  const archetype = ARCHETYPES[useSelector(selectArchetype)];
  const {xp, level, rank, levelStartXp, nextLevelXp} =
    useSelector(selectLevelProgress);
  const streak = useSelector(selectStreak);
  const {total} = useSelector(selectAtlasProgress);
  const [isRanksOpen, setIsRanksOpen] = useState(false);
  const ringStyle = [styles.ring, {borderColor: colors.heroHighlight}];

  return (
    <HeroCard style={styles.card}>
      <Touchable
        aria-label={`${rank}, level ${level}, ${archetype.name}. See all ranks`}
        style={styles.identity}
        onPress={() => setIsRanksOpen(true)}>
        <View style={ringStyle}>
          <View style={[ringStyle, styles.innerRing]}>
            <AppText
              allowFontScaling={false}
              variant="headline"
              color="heroHighlight">
              {level}
            </AppText>
          </View>
        </View>
        <View style={styles.names}>
          <AppText variant="eyebrow" color="heroHighlight">
            {archetype.name}
          </AppText>
          <AppText variant="headline" color="onHero">
            {rank}
          </AppText>
        </View>
        <Icon name="chevron-right" size={22} color="onHeroMuted" />
      </Touchable>
      <View style={styles.xp}>
        <SplitRow>
          <AppText variant="captionStrong" color="onHero">
            {formatNumber(xp)} XP
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {formatNumber(nextLevelXp - xp)} to level {level + 1}
          </AppText>
        </SplitRow>
        <ProgressBar
          isOnHero
          fraction={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
        />
      </View>
      <SplitRow>
        <Statistic label="Streak" value={streak.current} />
        <Statistic label="Best streak" value={streak.best} />
        <Statistic
          label="Freezes"
          value={`${streak.freezeCount}/${MAX_FREEZE_COUNT}`}
        />
        <Statistic label="Collected" value={total.collectedCount} />
      </SplitRow>
      {isRanksOpen && (
        <RanksSheet level={level} onClose={() => setIsRanksOpen(false)} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14, padding: 18},
  identity: {flexDirection: 'row', alignItems: 'center'},
  ring: {padding: 2, borderWidth: 1, borderRadius: 32},
  innerRing: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
  },
  names: {flex: 1, gap: 4, marginLeft: 14},
  xp: {gap: 6},
  statistic: {flexGrow: 1, alignItems: 'center'},
  wideStatistic: {flexBasis: '40%', paddingVertical: 4},
});
