import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {describeMatch, FragranceRow} from '../../components/FragranceRow';
import {PaletteBar} from '../../components/PaletteBar';
import {getFragrance} from '../../data/catalog';
import {capitalizeText, formatRelativeDate} from '../../domain/formatting';
import {removeFromWardrobe, selectToday} from '../../store';
import {SwipeToDelete} from './SwipeToDelete';

export const WardrobeRow = memo(function WardrobeRow({item}) {
  const {fragranceId, match, savedDate} = item;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const fragrance = getFragrance(fragranceId);

  return (
    <View testID="wardrobe-item" style={styles.row}>
      <SwipeToDelete
        label={describeMatch(fragrance, match)}
        deleteLabel={`Delete ${fragrance.name}`}
        onPress={() => navigation.navigate('Detail', {fragranceId, match})}
        onDelete={() => dispatch(removeFromWardrobe(fragranceId))}>
        <FragranceRow fragrance={fragrance} score={match?.vibeScore}>
          <AppText variant="caption" color="textMuted">
            {match?.moodLabel ?? capitalizeText(fragrance.families[0])} ·{' '}
            {formatRelativeDate(savedDate, today)}
          </AppText>
          {match && (
            <PaletteBar
              paletteHex={match.paletteHex}
              paletteWeights={match.paletteWeights}
              style={styles.palette}
            />
          )}
        </FragranceRow>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {marginTop: 12},
  palette: {width: 112},
});
