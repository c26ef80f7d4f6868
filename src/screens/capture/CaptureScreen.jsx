import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {hasActivePreferences} from '../../domain/preferences';
import {useServices} from '../../hooks/useServices';
import {deleteTemporaryFiles, selectPreferences} from '../../store';
import {ignoreError} from '../../store/promises';
import {RADIUS, useTheme} from '../../theme';
import {CaptureIntro} from './CaptureIntro';
import {PickerFailure} from './PickerFailure';

/** The chosen photo is a route parameter, so that Analyzing can clear it after a failure. */
export function CaptureScreen({navigation, route}) {
  const photo = route.params?.photo;
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {photoPicker, sceneModel} = useServices();
  const preferences = useSelector(selectPreferences);
  const [failureStatus, setFailureStatus] = useState(null);

  useEffect(() => {
    // A scan loads the model again if this fails.
    sceneModel.loadModel().catch(ignoreError);
    return () => {
      dispatch(deleteTemporaryFiles());
    };
  }, [dispatch, sceneModel]);

  async function showPickerResult(pendingResult) {
    const result = await pendingResult.catch(() => ({status: 'unreadable'}));
    if (result.status !== 'cancelled' && navigation.isFocused()) {
      setFailureStatus(result.status === 'picked' ? null : result.status);
      navigation.setParams({photo: result.photo});
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Scan a photo">
        <IconButton
          icon="tune-variant"
          label="Match preferences"
          onPress={() => navigation.navigate('Preferences')}
        />
      </ScreenHeader>
      <ScreenBody style={styles.body}>
        {photo && (
          <Image
            accessible
            aria-label="Your photo"
            source={{uri: photo.uri}}
            resizeMethod="resize"
            style={[styles.photo, {backgroundColor: colors.surfaceMuted}]}
          />
        )}
        {!photo &&
          (failureStatus ? (
            <PickerFailure status={failureStatus} />
          ) : (
            <CaptureIntro />
          ))}
        {hasActivePreferences(preferences) && (
          <Notice
            icon="tune-variant"
            message="Your match preferences are on."
          />
        )}
        <Notice
          icon="shield-lock-outline"
          title="Stays on your phone."
          message="Tincture reads the colors here and uploads nothing."
        />
      </ScreenBody>
      {photo ? (
        <ScreenFooter key="confirm">
          <Button
            label="Find my scents"
            onPress={() => navigation.navigate('Analyzing', {photo})}
          />
          <Button
            variant="outline"
            label="Choose another"
            onPress={() => navigation.setParams({photo: undefined})}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter key="choose">
          <Button
            variant={failureStatus === 'denied' ? 'outline' : 'action'}
            icon="camera-outline"
            label="Take a photo"
            onPress={() => showPickerResult(photoPicker.takePhoto())}
          />
          <Button
            variant="outline"
            icon="image-multiple-outline"
            label="Choose from library"
            onPress={() => showPickerResult(photoPicker.choosePhoto())}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingBottom: 4},
  photo: {flexGrow: 1, minHeight: 200, borderRadius: RADIUS.card},
});
