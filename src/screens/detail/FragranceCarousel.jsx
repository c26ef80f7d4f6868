import {FlatList} from 'react-native';
import {CAROUSEL_PROPS} from '../../components/Carousel';
import {FragranceTile} from '../../components/FragranceTile';
import {Notice} from '../../components/Notice';

const TILE_WIDTH = 112;

export function FragranceCarousel({
  fragrances,
  emptyMessage,
  onSelectFragrance,
}) {
  if (fragrances.length === 0) {
    return <Notice icon="compass-outline" message={emptyMessage} />;
  }
  return (
    <FlatList
      {...CAROUSEL_PROPS}
      data={fragrances}
      initialNumToRender={4}
      windowSize={3}
      renderItem={({item}) => (
        <FragranceTile
          fragrance={item}
          width={TILE_WIDTH}
          onPress={onSelectFragrance}
        />
      )}
    />
  );
}
