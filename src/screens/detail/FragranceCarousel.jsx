import {FlatList} from 'react-native';
import {CAROUSEL_PROPS} from '../../components/Carousel';
import {FragranceTile} from '../../components/FragranceTile';
import {Notice} from '../../components/Notice';
import {useIsLargeText} from '../../hooks/useIsLargeText';

const TILE_WIDTH = 112;
const LARGE_TEXT_TILE_WIDTH = 196;

export function FragranceCarousel({
  fragrances,
  emptyMessage,
  onSelectFragrance,
}) {
  const tileWidth = useIsLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;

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
          width={tileWidth}
          onPress={onSelectFragrance}
        />
      )}
    />
  );
}
