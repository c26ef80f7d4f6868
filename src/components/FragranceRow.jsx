import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {BottlePanel} from './bottle/BottlePanel';
import {ScorePill} from './ScorePill';

/** The spoken label of a fragrance and its optional match. */
export function describeMatch({name, house}, match) {
  const title = `${name} by ${house}`;
  return match
    ? `${title}, Vibe Score ${match.vibeScore}. ${match.reason}`
    : title;
}

/** A bottle beside its house, name and optional score. `children` go under the name. */
export function FragranceRow({fragrance, score, children}) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <BottlePanel
          isSimplified
          fragrance={fragrance}
          bottleHeight={100}
          style={styles.picture}
        />
      )}
      <View style={styles.text}>
        <FragranceHeading fragrance={fragrance} score={score} />
        {children}
      </View>
    </View>
  );
}

export function FragranceHeading({fragrance, score}) {
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <AppText variant="eyebrow" color="accent">
          {fragrance.house}
        </AppText>
        <AppText variant="name">{fragrance.name}</AppText>
      </View>
      {score !== undefined && <ScorePill score={score} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minHeight: 112},
  picture: {width: '27%'},
  text: {flex: 1, justifyContent: 'center', gap: 4, padding: 12},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 6,
  },
  names: {flexGrow: 1, flexShrink: 1, flexBasis: 112, gap: 2},
});
