import {useLayoutEffect, useMemo, useState} from 'react';
import {flushSync} from 'react-dom';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import {DevPanel} from './panel/DevPanel';
import {NO_INSETS, PHONES} from './phones';
import {PhotoDialog} from './PhotoDialog';

const MIN_WIDTH_FOR_PANEL = 900;
const WINDOW_MARGIN = 32;

export function Preview({services}) {
  const windowSize = useWindowDimensions();
  const [phone, setPhone] = useState(Object.values(PHONES)[0]);
  const [isRunning, setIsRunning] = useState(true);
  const isFramed = windowSize.width >= MIN_WIDTH_FOR_PANEL;
  const insets = isFramed ? phone.insets : NO_INSETS;
  const width = isFramed ? phone.width : windowSize.width;
  const height = isFramed
    ? Math.min(phone.height, windowSize.height - WINDOW_MARGIN)
    : windowSize.height;
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [height, width]);

  // On the body, because a Modal renders outside the app's element.
  useLayoutEffect(() => {
    const {classList, style} = document.body;
    classList.toggle('framed', isFramed);
    classList.toggle('notched', insets.bottom > 0);
    style.setProperty('--phone-width', `${width}px`);
    style.setProperty('--phone-height', `${height}px`);
  }, [height, insets, isFramed, width]);

  /** Stops the app, awaits `changeDevice`, and launches the app again. */
  async function relaunchApp(changeDevice) {
    flushSync(() => setIsRunning(false));
    await changeDevice?.();
    setIsRunning(true);
  }

  return (
    <>
      <main>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {isRunning && <App services={services} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isFramed && (
        <DevPanel
          services={services}
          isRunning={isRunning}
          onRelaunch={relaunchApp}
          onChangePhone={setPhone}
        />
      )}
      <PhotoDialog photoPicker={services.photoPicker} />
    </>
  );
}
