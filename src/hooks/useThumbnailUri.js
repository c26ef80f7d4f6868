import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Returns null while loading, and when `fileName` is empty or its file is missing. */
export function useThumbnailUri(fileName) {
  const {thumbnailStore} = useServices();
  const [thumbnail, setThumbnail] = useState({fileName: null, uri: null});

  useEffect(() => {
    if (fileName) {
      thumbnailStore
        .getThumbnailUri(fileName)
        .catch(() => null)
        .then(uri => setThumbnail({fileName, uri}));
    }
  }, [fileName, thumbnailStore]);

  return thumbnail.fileName === fileName ? thumbnail.uri : null;
}
