import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {TabHeader} from '../../components/TabHeader';
import {FRAGRANCES} from '../../data/catalog';
import {
  DEFAULT_ATLAS_FILTER,
  filterAtlas,
  sortAtlas,
} from '../../domain/atlasFilter';
import {indexFragrances} from '../../domain/search';
import {useBackButton} from '../../hooks/useBackButton';
import {recordActivity, selectCollection} from '../../store';
import {GUTTER} from '../../theme';
import {AtlasEmptyState} from './AtlasEmptyState';
import {AtlasFilters} from './AtlasFilters';
import {AtlasGrid} from './AtlasGrid';
import {HintSheet} from './HintSheet';

export function AtlasScreen({navigation}) {
  const dispatch = useDispatch();
  const collection = useSelector(selectCollection);
  const gridRef = useRef(null);
  const [filter, setFilter] = useState(DEFAULT_ATLAS_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [hintFragrance, setHintFragrance] = useState(null);
  const atlas = useMemo(() => sortAtlas(FRAGRANCES, collection), [collection]);
  const {shownFragrances, ...groupProgress} = useMemo(
    () => filterAtlas(atlas, filter),
    [atlas, filter],
  );

  useEffect(() => {
    // Runs while the keyboard opens, so that the first keystroke does not wait for it.
    const timer = isSearching && setTimeout(indexFragrances, 0, FRAGRANCES);
    return () => clearTimeout(timer);
  }, [isSearching]);

  const changeFilter = useCallback(
    change => setFilter(current => ({...current, ...change})),
    [],
  );

  const openFragrance = useCallback(
    fragrance => {
      if (collection[fragrance.id]) {
        navigation.navigate('Detail', {fragranceId: fragrance.id});
      } else {
        setHintFragrance(fragrance);
      }
    },
    [collection, navigation],
  );

  function scrollToTop() {
    gridRef.current.scrollToOffset({offset: 0, animated: false});
  }

  // A search covers the whole collection and hides the filters, to leave room above the keyboard.
  function toggleSearch() {
    scrollToTop();
    setIsSearching(!isSearching);
    setFilter({...DEFAULT_ATLAS_FILTER, isCollectedOnly: !isSearching});
  }

  function changeQuery(query) {
    if (filter.query === '') {
      dispatch(recordActivity({type: 'searchAtlas'}));
    }
    scrollToTop();
    changeFilter({query});
  }

  useBackButton(isSearching, toggleSearch);

  return (
    <Screen hasTextInput>
      <TabHeader title="Scent Atlas">
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search'}
          style={styles.searchButton}
          onPress={toggleSearch}
        />
      </TabHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label="Search your collection"
            placeholder="Name, house or note"
            query={filter.query}
            onChangeQuery={changeQuery}
          />
        </View>
      )}

      <AtlasGrid
        ref={gridRef}
        fragrances={shownFragrances}
        collection={collection}
        header={
          !isSearching && (
            <AtlasFilters
              filter={filter}
              groupProgress={groupProgress}
              onChange={changeFilter}
            />
          )
        }
        emptyState={
          <AtlasEmptyState
            isSearching={isSearching}
            isGroupEmpty={groupProgress.totalCount === 0}
            onClear={() => setFilter(DEFAULT_ATLAS_FILTER)}
          />
        }
        onSelectFragrance={openFragrance}
      />
      {hintFragrance && (
        <HintSheet
          fragrance={hintFragrance}
          onClose={() => setHintFragrance(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchButton: {marginRight: -8},
  search: {paddingHorizontal: GUTTER, paddingBottom: 12},
});
