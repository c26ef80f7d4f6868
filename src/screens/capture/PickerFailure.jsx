import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {UnreadablePhotoState} from '../../components/UnreadablePhotoState';
import {useOpenSettings} from '../../hooks/useOpenSettings';

export function PickerFailure({status}) {
  const openSettings = useOpenSettings();

  if (status === 'denied') {
    return (
      <EmptyState
        isAnnounced
        icon="camera-off-outline"
        title="Camera access is off"
        message="Allow the camera in Settings to take a photo, or choose one from your library.">
        <Button label="Open Settings" onPress={openSettings} />
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        isAnnounced
        icon="camera-off-outline"
        title="The camera isn't available"
        message="You can still choose a photo from your library."
      />
    );
  }
  return <UnreadablePhotoState />;
}
