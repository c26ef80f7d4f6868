import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  presentationStyle: 'fullScreen',
  // Converting or resizing in the picker decodes the full bitmap on Android.
  assetRepresentationMode: 'current',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'unreadable',
};

// Some paths are never returned to JavaScript, so copies are found by name.
const PHOTO_COPY_PATTERNS = [
  /^rn_image_picker_lib_temp_/, // The picker on Android.
  /^[\da-f-]{36}\.(gif|jpe?g|png)$/i, // The picker on iOS, and the resizer.
  /^Download$/, // Share cards on Android, which can include the photo.
];

function isPhotoCopy({name}) {
  return PHOTO_COPY_PATTERNS.some(pattern => pattern.test(name));
}

async function launchPicker(launch) {
  const {didCancel, errorCode, assets} = await launch(PICKER_OPTIONS);
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: STATUS_BY_ERROR_CODE[errorCode]};
  }
  // A corrupt file or a failed iCloud download arrives as an asset with no size.
  const [{uri, width, height}] = assets;
  return width > 0 && height > 0
    ? {status: 'picked', photo: {uri, width, height}}
    : {status: 'unreadable'};
}

async function takePhoto() {
  // After a denial on iOS, the picker opens a black camera and reports nothing.
  // Android delegates to the camera app, which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return {status: 'unavailable'};
    }
    if (permission !== RESULTS.GRANTED) {
      return {status: 'denied'};
    }
  }
  return launchPicker(launchCamera);
}

function choosePhoto() {
  return launchPicker(launchImageLibrary);
}

async function deleteTemporaryFiles() {
  // The two paths are equal on Android.
  const directories = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  for (const directory of directories) {
    const entries = await readDir(directory);
    // The OS can purge a file between readDir and unlink.
    await Promise.allSettled(
      entries.filter(isPhotoCopy).map(entry => unlink(entry.path)),
    );
  }
}

export function createPhotoPicker() {
  let pendingResult = null;

  // The native picker holds one callback, so a second launch would lose the first.
  function pickExclusively(pickPhoto) {
    pendingResult ??= pickPhoto().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  }

  return {
    takePhoto: () => pickExclusively(takePhoto),
    choosePhoto: () => pickExclusively(choosePhoto),
    deleteTemporaryFiles,
  };
}
