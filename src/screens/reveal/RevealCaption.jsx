import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {FadeIn} from '../../components/FadeIn';
import {Icon} from '../../components/Icon';
import {formatKeyNotes} from '../../domain/formatting';
import {XP_REWARDS} from '../../domain/game/levels';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectAtlasProgress} from '../../store';
import {RADIUS, useTheme} from '../../theme';

function Reward({icon, label}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.reward, {borderColor: colors.heroBorder}]}>
      <Icon name={icon} size={16} color="heroHighlight" />
      <AppText
        variant="captionStrong"
        color="onHero"
        style={styles.rewardLabel}>
        {label}
      </AppText>
    </View>
  );
}

export function RevealCaption({fragrance, isNew}) {
  const {collectedCount, totalCount} = useSelector(selectAtlasProgress).total;
  useAnnouncement(`Today's scent is ${fragrance.name} by ${fragrance.house}`);

  return (
    <FadeIn style={styles.caption}>
      <AppText isCentered role="heading" variant="display" color="onHero">
        {fragrance.name}
      </AppText>
      <AppText isCentered color="onHeroMuted">
        {fragrance.house} · {formatKeyNotes(fragrance)}
      </AppText>
      <View style={styles.rewards}>
        <Reward icon="creation" label={`+${XP_REWARDS.reveal} XP`} />
        {isNew && (
          <Reward
            icon="compass-outline"
            label={`New in your Atlas · ${collectedCount}/${totalCount}`}
          />
        )}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  caption: {alignSelf: 'stretch', gap: 6},
  rewards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 14,
  },
  reward: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  rewardLabel: {flexShrink: 1},
});
