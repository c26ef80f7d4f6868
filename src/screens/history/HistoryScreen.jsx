import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ScanInvitation} from '../../components/ScanInvitation';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {deleteScan, MAX_SCAN_COUNT, selectScans} from '../../store';
import {GUTTER} from '../../theme';
import {HistoryRow} from './HistoryRow';

export function HistoryScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const scans = useSelector(selectScans);
  const [scanIdToDelete, setScanIdToDelete] = useState(null);

  function confirmDeletion() {
    dispatch(deleteScan(scanIdToDelete));
    setScanIdToDelete(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Scan history" />
      {scans.length === 0 ? (
        <ScreenBody hasBottomInset>
          <ScanInvitation
            title="No scans yet"
            message="Every photo you scan is kept here with its matches, free to open again."
          />
        </ScreenBody>
      ) : (
        <FlatList
          data={scans}
          initialNumToRender={8}
          windowSize={3}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + GUTTER},
          ]}
          ListHeaderComponent={
            <AppText variant="caption" color="textMuted">
              Your newest {MAX_SCAN_COUNT} scans stay on this phone. They are
              free to open again.
            </AppText>
          }
          renderItem={({item}) => (
            <HistoryRow scan={item} onDelete={setScanIdToDelete} />
          )}
        />
      )}
      {scanIdToDelete && (
        <ConfirmSheet
          title="Delete this scan?"
          message="This removes the scan and its matches. Your Wardrobe and Atlas stay as they are."
          confirmLabel="Delete scan"
          onConfirm={confirmDeletion}
          onClose={() => setScanIdToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
});
