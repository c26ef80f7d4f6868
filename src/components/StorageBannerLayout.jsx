import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {retryStorageRead, selectHasReadFailure} from '../store';
import {Notice} from './Notice';
import {TextButton} from './TextButton';

/** After a failed read, shows a banner above `children`, in place of their top inset. */
export function StorageBannerLayout({children}) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasReadFailure = useSelector(selectHasReadFailure);

  return (
    <SafeAreaInsetsContext
      value={hasReadFailure ? {...insets, top: 0} : insets}>
      {hasReadFailure && (
        <View role="alert" style={[styles.banner, {marginTop: insets.top}]}>
          <Notice
            icon="alert-circle-outline"
            title="Couldn't load all your data."
            message="Nothing was deleted.">
            <TextButton
              label="Retry"
              onPress={() => dispatch(retryStorageRead())}
            />
          </Notice>
        </View>
      )}
      {children}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  banner: {padding: 8},
});
