import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Medallion} from '../../components/Medallion';
import {ProgressBar} from '../../components/ProgressBar';
import {SplitRow} from '../../components/SplitRow';
import {formatFullDate} from '../../domain/formatting';
import {XP_REWARDS} from '../../domain/game/levels';
import {useFocusActivity} from '../../hooks/useFocusActivity';

export function BadgeSheet({badge, onClose}) {
  const {
    id,
    title,
    description,
    icon,
    category,
    criteria,
    progress,
    earnedDate,
  } = badge;
  const isEarned = earnedDate !== null;
  useFocusActivity('viewBadge', id);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.summary}>
        <Medallion
          icon={icon}
          category={category}
          size={120}
          isEarned={isEarned}
        />
        <AppText isCentered variant="bodyMedium">
          {description}
        </AppText>
      </View>
      <ProgressBar fraction={progress / criteria.threshold} />
      <SplitRow>
        <AppText variant="captionStrong">
          {progress} of {criteria.threshold}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {isEarned
            ? `Earned ${formatFullDate(earnedDate)}`
            : `Worth ${XP_REWARDS.badge} XP`}
        </AppText>
      </SplitRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 12, marginBottom: 8},
});
