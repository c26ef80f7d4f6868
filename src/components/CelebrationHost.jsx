import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import BADGES from '../data/badges.json';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {dismissCelebration, selectNextCelebration} from '../store';
import {AppText} from './AppText';
import {FadeIn} from './FadeIn';
import {HeroCard} from './HeroCard';
import {IconButton} from './IconButton';
import {Medallion} from './Medallion';
import {Sparkles} from './Sparkles';

const CELEBRATION_DURATION_MS = 5000;

function describeCelebration({type, badgeId, level, rank}) {
  if (type === 'badge') {
    const {title, icon, category} = BADGES.find(({id}) => id === badgeId);
    return {eyebrow: 'New badge', title, icon, category};
  }
  if (type === 'rank') {
    return {
      eyebrow: `New rank · Level ${level}`,
      title: rank,
      icon: 'crown',
      category: 'levels',
    };
  }
  return {
    eyebrow: 'Level up',
    title: `You reached level ${level}`,
    icon: 'chevron-triple-up',
    category: 'levels',
  };
}

function Celebration({celebration}) {
  const dispatch = useDispatch();
  const {eyebrow, title, icon, category} = describeCelebration(celebration);
  useAnnouncement(`${eyebrow}: ${title}`);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(dismissCelebration(celebration.id)),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [celebration.id, dispatch]);

  return (
    <FadeIn>
      <HeroCard style={styles.card}>
        <View style={styles.medallion}>
          <Sparkles />
          <Medallion icon={icon} category={category} size={52} />
        </View>
        <View style={styles.text}>
          <AppText variant="eyebrow" color="heroHighlight">
            {eyebrow}
          </AppText>
          <AppText variant="name" color="onHero">
            {title}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Dismiss celebration"
          color="onHero"
          onPress={() => dispatch(dismissCelebration(celebration.id))}
        />
      </HeroCard>
    </FadeIn>
  );
}

/** Shows the stored celebrations one at a time. */
export const CelebrationHost = memo(function CelebrationHost() {
  const celebration = useSelector(selectNextCelebration);

  return (
    celebration && (
      <Celebration key={celebration.id} celebration={celebration} />
    )
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    margin: 8,
    paddingHorizontal: 6,
  },
  medallion: {padding: 10},
  text: {flex: 1, gap: 2, paddingVertical: 8},
});
