import {Platform, Share} from 'react-native';
import NativeShare from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {createSharing} from './sharing';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn()},
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const VIEW_REF = {current: {}};
const CAPTURE_PATH = '/temporary/ReactNative/card-1.png';
const DATA_URI = 'data:image/png;base64,iVBORw0KGgo=';

const openIosSheet = jest.spyOn(Share, 'share');

function shareView(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const options = {width: 1080, height: 1350, fileName: 'card'};
  return createSharing().shareView(VIEW_REF, options);
}

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockImplementation(async (_, {result}) =>
    result === 'data-uri' ? DATA_URI : CAPTURE_PATH,
  );
  openIosSheet.mockResolvedValue({action: Share.sharedAction});
  NativeShare.open.mockResolvedValue({success: true});
});

describe.each([
  ['ios', openIosSheet, {action: Share.dismissedAction}],
  ['android', NativeShare.open, {success: false, dismissedAction: true}],
])('on %s, shareView', (platform, openSheet, cancelResult) => {
  test('captures a PNG with its size in pixels', async () => {
    await shareView(platform);
    expect(captureRef).toHaveBeenCalledWith(
      VIEW_REF,
      expect.objectContaining({
        format: 'png',
        width: 1080,
        height: 1350,
        sizeUnit: 'px',
      }),
    );
  });

  test('resolves when the user cancels', async () => {
    openSheet.mockResolvedValue(cancelResult);
    await expect(shareView(platform)).resolves.toBeUndefined();
  });

  test('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('No view found'));
    await expect(shareView(platform)).rejects.toThrow('No view found');
  });

  test('rejects when the share sheet fails', async () => {
    openSheet.mockRejectedValue(new Error('not_available'));
    await expect(shareView(platform)).rejects.toThrow('not_available');
  });
});

test('on ios, shareView shares the captured file', async () => {
  await shareView('ios');
  expect(openIosSheet).toHaveBeenCalledWith({url: `file://${CAPTURE_PATH}`});
});

test('on ios, shareView deletes the captured file afterwards', async () => {
  await shareView('ios');
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_PATH);
});

test('on ios, shareView retries a failed capture with useRenderInContext', async () => {
  captureRef.mockRejectedValueOnce(new Error('The view cannot be captured'));
  await shareView('ios');
  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW_REF,
    expect.objectContaining({useRenderInContext: true}),
  );
});

test('on android, shareView shares a data URI through the internal cache', async () => {
  await shareView('android');
  expect(NativeShare.open).toHaveBeenCalledWith({
    url: DATA_URI,
    type: 'image/png',
    filename: 'card',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
