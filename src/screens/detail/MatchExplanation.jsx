import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {ProgressBar} from '../../components/ProgressBar';
import {ScorePill} from '../../components/ScorePill';
import {SplitRow} from '../../components/SplitRow';
import {describeAxisNotes} from '../../domain/matching/axisNotes';
import {useTheme} from '../../theme';

const PART_LABELS = {mood: 'Mood', color: 'Colors', taste: 'Your taste'};

export function MatchExplanation({fragrance, match}) {
  const {colors} = useTheme();

  return (
    <Card style={[styles.card, {borderColor: colors.primaryBorder}]}>
      <Gradient colors={[colors.surface, colors.primaryTint]} />
      <SplitRow>
        <AppText role="heading" variant="heading" color="primary">
          Why it matches
        </AppText>
        <ScorePill score={match.vibeScore} />
      </SplitRow>
      <AppText>
        {match.reason} {describeAxisNotes(fragrance, match.axes)}
      </AppText>
      <View style={styles.parts}>
        {Object.entries(PART_LABELS).map(([part, label]) => (
          <View key={part} accessible style={styles.part}>
            <SplitRow>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant="captionStrong">{match.parts[part]}</AppText>
            </SplitRow>
            <ProgressBar fraction={match.parts[part] / 100} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: 14},
  parts: {flexDirection: 'row', flexWrap: 'wrap', gap: 14},
  part: {flexGrow: 1, gap: 4},
});
