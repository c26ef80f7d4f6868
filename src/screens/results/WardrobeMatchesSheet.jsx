import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {describeMatch, FragranceRow} from '../../components/FragranceRow';
import {Touchable} from '../../components/Touchable';
import {getFragrance} from '../../data/catalog';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {selectWardrobeMatches} from '../../store';

const PAGE_SIZE = 5;

export function WardrobeMatchesSheet({scanId, onClose}) {
  const navigation = useNavigation();
  const matches = useSelector(state => selectWardrobeMatches(state, scanId));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  useFocusActivity('rankWardrobe', scanId);

  function openDetail(match) {
    onClose();
    navigation.navigate('Detail', {fragranceId: match.fragranceId, match});
  }

  return (
    <BottomSheet title="From your Wardrobe" onClose={onClose}>
      {matches.length === 0 ? (
        <EmptyState
          title="Nothing saved yet"
          message="Tap the heart on scents you own or love. Tincture will then tell you which one suits each photo."
        />
      ) : (
        <AppText color="textMuted">
          Your saved scents, the best for this photo first.
        </AppText>
      )}
      {matches.slice(0, shownCount).map(match => {
        const fragrance = getFragrance(match.fragranceId);
        return (
          <Touchable
            key={fragrance.id}
            aria-label={describeMatch(fragrance, match)}
            testID="wardrobe-match"
            onPress={() => openDetail(match)}>
            <Card>
              <FragranceRow fragrance={fragrance} score={match.vibeScore}>
                <AppText variant="caption" color="textMuted">
                  {match.reason}
                </AppText>
              </FragranceRow>
            </Card>
          </Touchable>
        );
      })}
      {matches.length > shownCount && (
        <Button
          variant="outline"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}
