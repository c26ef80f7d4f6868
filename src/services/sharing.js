import {Platform, Share} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

const CAPTURE_OPTIONS = {format: 'png', sizeUnit: 'px'};

async function shareViewOnIos(viewRef, {width, height, fileName}) {
  const options = {
    ...CAPTURE_OPTIONS,
    width,
    height,
    result: 'tmpfile',
    // The library appends a UUID and the extension.
    fileName: `${fileName}-`,
  };
  // The default renderer can fail on a view that is partly off screen.
  const path = await captureRef(viewRef, options).catch(() =>
    captureRef(viewRef, {...options, useRenderInContext: true}),
  );
  try {
    await Share.share({url: `file://${path}`});
  } finally {
    releaseCapture(path);
  }
}

// React Native's Share sends only text on Android.
async function shareViewOnAndroid(viewRef, {width, height, fileName}) {
  // Metro defers only named imports, so a default import would load at launch.
  const NativeShare = require('react-native-share').default;
  // A captured file can land in the external cache, which the library's file
  // provider does not cover. From a data URI it writes its own internal copy.
  const dataUri = await captureRef(viewRef, {
    ...CAPTURE_OPTIONS,
    width,
    height,
    result: 'data-uri',
  });
  await NativeShare.open({
    url: dataUri,
    type: 'image/png',
    filename: fileName,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export function createSharing() {
  return {
    shareView: Platform.OS === 'ios' ? shareViewOnIos : shareViewOnAndroid,
  };
}
