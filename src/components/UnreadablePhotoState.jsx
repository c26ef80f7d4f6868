import {EmptyState} from './EmptyState';

export function UnreadablePhotoState() {
  return (
    <EmptyState
      isAnnounced
      icon="image-broken-variant"
      title="Couldn't read this photo, try another"
      message="No match was used. A photo with some light and color works best."
    />
  );
}
