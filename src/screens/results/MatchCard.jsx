import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottlePanel} from '../../components/bottle/BottlePanel';
import {Card} from '../../components/Card';
import {describeMatch, FragranceHeading} from '../../components/FragranceRow';
import {Ribbon} from '../../components/Ribbon';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import {getFragrance} from '../../data/catalog';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useSaveToggle} from '../../hooks/useSaveToggle';

export const MatchCard = memo(function MatchCard({match}) {
  const {fragranceId, rank, vibeScore, reason} = match;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const fragrance = getFragrance(fragranceId);
  const {isSaved, toggleSaved} = useSaveToggle(fragranceId, match);
  const saveLabel = isSaved ? 'Saved' : 'Save';

  function openDetail() {
    navigation.navigate('Detail', {fragranceId, match});
  }

  return (
    <Card testID="match-card" style={!isLargeText && styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={!isLargeText && styles.rowPicture}
        onPress={openDetail}>
        <BottlePanel
          isSimplified
          fragrance={fragrance}
          bottleHeight={108}
          style={styles.panel}
        />
        {rank === 1 && <Ribbon label="Best match" />}
      </Pressable>
      <View style={[styles.content, !isLargeText && styles.rowContent]}>
        <Touchable
          aria-label={describeMatch(fragrance, match)}
          style={styles.summary}
          onPress={openDetail}>
          <FragranceHeading fragrance={fragrance} score={vibeScore} />
          <AppText variant="caption" color="textMuted">
            {reason}
          </AppText>
        </Touchable>
        <View style={styles.actions}>
          <TextButton
            icon={isSaved ? 'heart' : 'heart-outline'}
            label={saveLabel}
            aria-label={`${saveLabel} ${fragrance.name}`}
            onPress={toggleSaved}
          />
          <TextButton
            icon="export-variant"
            label="Share"
            aria-label={`Share ${fragrance.name}`}
            onPress={() => navigation.navigate('Share', {fragranceId, match})}
          />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  rowPicture: {width: '29%', minWidth: 90},
  rowContent: {flex: 1},
  panel: {flexGrow: 1, paddingTop: 18},
  content: {paddingHorizontal: 12},
  summary: {gap: 4, paddingTop: 12},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24},
});
