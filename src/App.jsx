import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ErrorScreen} from './components/ErrorScreen';
import {StorageBannerLayout} from './components/StorageBannerLayout';
import {ToastHost} from './components/ToastHost';
import {ReduceMotionContext} from './hooks/useMotion';
import {ServicesContext} from './hooks/useServices';
import {RootNavigator} from './navigation/RootNavigator';
import {createStore, startApp, stopApp} from './store';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from './theme';

function useReduceMotionSetting() {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

function renderErrorScreen(retry) {
  return <ErrorScreen retryLabel="Back to Home" onRetry={retry} />;
}

/** The entry point supplies `services` and the safe-area context. */
export function App({services}) {
  const [store] = useState(() => createStore(services));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isReduceMotionEnabled = useReduceMotionSetting();

  useEffect(() => {
    store.dispatch(startApp());
    return () => {
      store.dispatch(stopApp());
    };
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeContext value={theme}>
          <ReduceMotionContext value={isReduceMotionEnabled}>
            <GestureHandlerRootView
              style={[styles.root, {backgroundColor: theme.colors.background}]}>
              <StatusBar
                barStyle={theme.isDark ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary renderFallback={renderErrorScreen}>
                <StorageBannerLayout>
                  <RootNavigator />
                </StorageBannerLayout>
                <ToastHost />
              </ErrorBoundary>
            </GestureHandlerRootView>
          </ReduceMotionContext>
        </ThemeContext>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
