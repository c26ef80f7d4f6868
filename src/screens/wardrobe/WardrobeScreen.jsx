import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ScanInvitation} from '../../components/ScanInvitation';
import {Screen, ScreenBody} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {useListWindow} from '../../hooks/useListWindow';
import {
  FREE_WARDROBE_LIMIT,
  selectIsPro,
  selectWardrobeItems,
} from '../../store';
import {GUTTER, RADIUS, useTheme} from '../../theme';
import {CapacityPrompt} from './CapacityPrompt';
import {WardrobeRow} from './WardrobeRow';

function renderRow({item}) {
  return <WardrobeRow item={item} />;
}

export function WardrobeScreen() {
  const {colors} = useTheme();
  const items = useSelector(selectWardrobeItems);
  const isPro = useSelector(selectIsPro);
  const windowProps = useListWindow();
  useFocusActivity('viewWardrobe');

  return (
    <Screen>
      <TabHeader title="Wardrobe">
        <View
          style={[
            styles.counter,
            {backgroundColor: colors.primaryTint, borderColor: colors.primary},
          ]}>
          <AppText variant="captionStrong" color="primary">
            {isPro
              ? `${items.length} saved`
              : `${items.length}/${FREE_WARDROBE_LIMIT}`}
          </AppText>
        </View>
      </TabHeader>
      {items.length === 0 ? (
        <ScreenBody>
          <ScanInvitation
            title="Save matches you love here"
            message="Scan an outfit, a room or a view, then tap the heart on a match."
          />
        </ScreenBody>
      ) : (
        <FlatList
          strictMode
          data={items}
          renderItem={renderRow}
          initialNumToRender={5}
          maxToRenderPerBatch={4}
          {...windowProps}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <AppText color="textMuted">
              Newest first. Swipe left to delete.
            </AppText>
          }
          ListFooterComponent={
            isPro ? null : <CapacityPrompt itemCount={items.length} />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  content: {paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
