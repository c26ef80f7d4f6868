import {readDir, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request, RESULTS} from 'react-native-permissions';
import {createPhotoPicker} from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PHOTO = {uri: 'file:///temporary/photo.jpg', width: 4032, height: 3024};
const PICKED_RESPONSE = {assets: [{...PHOTO, type: 'image/jpg'}]};
const PICKED_RESULT = {status: 'picked', photo: PHOTO};

beforeEach(() => {
  jest.resetAllMocks();
  request.mockResolvedValue(RESULTS.GRANTED);
  launchCamera.mockResolvedValue(PICKED_RESPONSE);
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
});

describe.each([
  ['ios', 'takePhoto', launchCamera],
  ['ios', 'choosePhoto', launchImageLibrary],
  ['android', 'takePhoto', launchCamera],
  ['android', 'choosePhoto', launchImageLibrary],
])('on %s, %s', (platform, methodName, launch) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('returns the picked photo', async () => {
    expect(await createPhotoPicker()[methodName]()).toEqual(PICKED_RESULT);
  });

  test('requests an unconverted photo in a full-screen picker', async () => {
    await createPhotoPicker()[methodName]();
    expect(launch).toHaveBeenCalledWith({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
      assetRepresentationMode: 'current',
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'others'}, 'unreadable'],
    [{assets: [{width: 0, height: 0}]}, 'unreadable'],
    [{assets: [{width: -1, height: -1}]}, 'unreadable'],
  ])('maps %j to %s', async (response, status) => {
    launch.mockResolvedValue(response);
    expect(await createPhotoPicker()[methodName]()).toEqual({status});
  });

  test('launches once for overlapping calls', async () => {
    const pickPhoto = createPhotoPicker()[methodName];
    await Promise.all([pickPhoto(), pickPhoto()]);
    expect(launch).toHaveBeenCalledTimes(1);
  });

  test('launches again after a cancelled call', async () => {
    const pickPhoto = createPhotoPicker()[methodName];
    launch.mockResolvedValueOnce({didCancel: true});
    await pickPhoto();
    expect(await pickPhoto()).toEqual(PICKED_RESULT);
  });
});

describe('camera permission', () => {
  test.each([
    [RESULTS.BLOCKED, 'denied'],
    [RESULTS.DENIED, 'denied'],
    [RESULTS.UNAVAILABLE, 'unavailable'],
  ])(
    'on ios, %s gives %s with no camera launch',
    async (permission, status) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      request.mockResolvedValue(permission);
      expect(await createPhotoPicker().takePhoto()).toEqual({status});
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['ios', 'choosePhoto'],
    ['android', 'takePhoto'],
    ['android', 'choosePhoto'],
  ])('on %s, %s requests none', async (platform, methodName) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await createPhotoPicker()[methodName]();
    expect(request).not.toHaveBeenCalled();
  });
});

describe('deleteTemporaryFiles', () => {
  const UUID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

  function mockDirectoryEntry(directory, name) {
    const entry = {name, path: `${directory}/${name}`};
    readDir.mockImplementation(async path =>
      path === directory ? [entry] : [],
    );
  }

  test.each([
    ['a picker copy on ios', '/temporary', `${UUID.toUpperCase()}.jpg`],
    ['a downscaled copy on ios', '/cache', `${UUID.toUpperCase()}.png`],
    ['a picker copy on android', '/cache', 'rn_image_picker_lib_temp_1.heic'],
    ['a downscaled copy on android', '/cache', `${UUID}.PNG`],
    ['the share cards on android', '/cache', 'Download'],
  ])('deletes %s', async (_, directory, name) => {
    mockDirectoryEntry(directory, name);
    await createPhotoPicker().deleteTemporaryFiles();
    expect(unlink.mock.calls).toEqual([[`${directory}/${name}`]]);
  });

  test.each(['image_cache', 'ReactNative', UUID])('keeps %s', async name => {
    mockDirectoryEntry('/cache', name);
    await createPhotoPicker().deleteTemporaryFiles();
    expect(unlink).not.toHaveBeenCalled();
  });

  test('resolves when a file is already deleted', async () => {
    mockDirectoryEntry('/cache', `${UUID}.png`);
    unlink.mockRejectedValue(new Error('ENOENT'));
    await expect(
      createPhotoPicker().deleteTemporaryFiles(),
    ).resolves.toBeUndefined();
  });
});
