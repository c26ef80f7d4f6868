import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {UnreadablePhotoState} from '../../components/UnreadablePhotoState';
import {useBackOverride} from '../../hooks/useBackOverride';
import {scanPhoto} from '../../store';
import {ScanProgress} from './ScanProgress';

/** Replaces Capture and Analyzing with `nextRoute`, so that Back skips them. */
function leaveScanFlow(navigation, nextRoute) {
  const earlierRoutes = navigation.getState().routes.slice(0, -2);
  navigation.reset({
    index: earlierRoutes.length,
    routes: [...earlierRoutes, nextRoute],
  });
}

export function AnalyzingScreen({navigation, route}) {
  const {photo} = route.params;
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const abortController = new AbortController();
    dispatch(scanPhoto(photo, abortController.signal)).then(
      ({status, scanId}) => {
        if (status === 'completed') {
          leaveScanFlow(navigation, {name: 'Results', params: {scanId}});
        } else if (status === 'quotaExceeded') {
          leaveScanFlow(navigation, {
            name: 'Paywall',
            params: {reason: 'quota'},
          });
        } else if (status === 'failed') {
          setHasFailed(true);
        }
      },
    );
    return () => abortController.abort();
  }, [dispatch, navigation, photo]);

  function returnToCapture() {
    navigation.popTo('Capture', {photo: hasFailed ? undefined : photo});
  }

  useBackOverride(true, returnToCapture);

  return (
    <Screen>
      <ScreenHeader title="Scan a photo" onBack={returnToCapture} />
      <ScreenBody>
        {hasFailed ? (
          <UnreadablePhotoState />
        ) : (
          <ScanProgress photoUri={photo.uri} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant={hasFailed ? 'action' : 'outline'}
          label={hasFailed ? 'Try another photo' : 'Cancel'}
          onPress={returnToCapture}
        />
      </ScreenFooter>
    </Screen>
  );
}
