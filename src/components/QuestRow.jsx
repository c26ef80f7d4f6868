import {useNavigation, useRoute} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useStartScan} from '../hooks/useStartScan';
import {claimQuest, selectDailyScent} from '../store';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconCircle} from './IconCircle';
import {ProgressBar} from './ProgressBar';
import {Touchable} from './Touchable';

function QuestSummary({quest}) {
  const isLargeText = useIsLargeText();
  const isClaimed = quest.state === 'claimed';

  return (
    <View style={[styles.summary, isLargeText && styles.wideSummary]}>
      <IconCircle name={isClaimed ? 'check' : quest.icon} />
      <View style={styles.progress}>
        <AppText
          variant="captionStrong"
          color={isClaimed ? 'textMuted' : 'text'}>
          {quest.title}
        </AppText>
        <ProgressBar fraction={quest.progress / quest.target} />
      </View>
    </View>
  );
}

export const QuestRow = memo(function QuestRow(quest) {
  const {id, title, destination, progress, target, state, xpReward} = quest;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const startScan = useStartScan();
  const isScentRevealed = useSelector(
    appState => selectDailyScent(appState).revealed,
  );
  const hasDestination =
    destination === 'Reveal' ? !isScentRevealed : destination !== route.name;

  function openDestination() {
    if (destination === 'Capture') {
      startScan();
    } else {
      navigation.navigate(destination);
    }
  }

  if (state === 'active') {
    return (
      <Touchable
        aria-label={`Quest: ${title}, ${progress} of ${target}`}
        disabled={!hasDestination}
        style={styles.row}
        onPress={openDestination}>
        <QuestSummary quest={quest} />
        <AppText variant="caption" color="textMuted">
          {progress}/{target}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <QuestSummary quest={quest} />
      {state === 'completed' ? (
        <Button
          isCompact
          label={`Claim ${xpReward} XP`}
          aria-label={`Claim ${xpReward} XP for ${title}`}
          onPress={() => dispatch(claimQuest(id))}
        />
      ) : (
        <AppText variant="captionStrong" color="primary">
          Claimed
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
  },
  wideSummary: {flexBasis: 220},
  progress: {flex: 1, gap: 6},
});
