import {useCallback, useMemo, useState} from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {FragranceTile, getTileHeight} from '../../components/FragranceTile';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useListWindow} from '../../hooks/useListWindow';
import {selectToday} from '../../store';
import {GUTTER} from '../../theme';

const COLUMN_GAP = 10;
const ROW_GAP = 14;
// In screen heights. Together with the initial rows, it mounts at most 60 tiles.
const WINDOW_SIZE = 2.2;
const INITIAL_ROW_COUNT = 3;

// Keyed by index, so that a filter change updates the native views and does not rebuild them.
const getIndexKey = (_, index) => String(index);

export function AtlasGrid({
  ref,
  fragrances,
  collection,
  header,
  emptyState,
  onSelectFragrance,
}) {
  const today = useSelector(selectToday);
  const {width} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const windowProps = useListWindow(WINDOW_SIZE);
  const columnCount = useIsLargeText() ? 2 : 3;
  const tileWidth = Math.floor(
    (width - 2 * GUTTER - (columnCount - 1) * COLUMN_GAP) / columnCount,
  );
  const rowHeight = getTileHeight(tileWidth, fontScale) + ROW_GAP;
  const rowStyle = useMemo(
    () => ({height: rowHeight, gap: COLUMN_GAP}),
    [rowHeight],
  );

  const renderTile = useCallback(
    ({item}) => (
      <FragranceTile
        fragrance={item}
        width={tileWidth}
        isLocked={!collection[item.id]}
        isNew={collection[item.id]?.date === today}
        onPress={onSelectFragrance}
      />
    ),
    [collection, onSelectFragrance, tileWidth, today],
  );

  // With `strictMode`, a change of the header does not render the rows again.
  return (
    <FlatList
      key={columnCount}
      ref={ref}
      strictMode
      testID="atlas-grid"
      data={fragrances}
      numColumns={columnCount}
      keyExtractor={getIndexKey}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + rowHeight * index,
      })}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      {...windowProps}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View
          onLayout={({nativeEvent}) =>
            setHeaderHeight(nativeEvent.layout.height)
          }>
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      columnWrapperStyle={rowStyle}
      contentContainerStyle={styles.content}
      renderItem={renderTile}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
});
