import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {FRAGRANCES} from '../../data/catalog';
import {MIN_CANDIDATE_COUNT} from '../../domain/preferences';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {GUTTER} from '../../theme';

const REJECTION_MESSAGE = `That choice would leave fewer than ${MIN_CANDIDATE_COUNT} fragrances, so it wasn't applied.`;

export function CandidateCount({candidateCount, isChangeRejected}) {
  const summary = `${candidateCount} of ${FRAGRANCES.length} fragrances can match`;
  useAnnouncement(isChangeRejected ? REJECTION_MESSAGE : summary);

  return (
    <View style={styles.status}>
      <AppText variant="captionStrong">{summary}</AppText>
      <ProgressBar fraction={candidateCount / FRAGRANCES.length} />
      {isChangeRejected && (
        <AppText role="alert" variant="captionStrong" color="danger">
          {REJECTION_MESSAGE}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: 6, paddingHorizontal: GUTTER, paddingBottom: 8},
});
