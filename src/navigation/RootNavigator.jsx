import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {useMotion} from '../hooks/useMotion';
import {AnalyzingScreen} from '../screens/analyzing/AnalyzingScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {DetailScreen} from '../screens/detail/DetailScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {LegalScreen} from '../screens/legal/LegalScreen';
import {LicensesScreen} from '../screens/licenses/LicensesScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {PreferencesScreen} from '../screens/preferences/PreferencesScreen';
import {QuizScreen} from '../screens/quiz/QuizScreen';
import {ResultsScreen} from '../screens/results/ResultsScreen';
import {RevealScreen} from '../screens/reveal/RevealScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ShareScreen} from '../screens/share/ShareScreen';
import {selectArchetype, selectIsProfileRead, selectIsReady} from '../store';
import {useTheme} from '../theme';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator();

function createNavigationTheme({isDark, colors}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const {isReduceMotionEnabled} = useMotion();
  const navigationRef = useNavigationContainerRef();
  const isReady = useSelector(selectIsReady);
  const isProfileRead = useSelector(selectIsProfileRead);
  const isQuizComplete = useSelector(selectArchetype) !== null;
  useDeepLinks(navigationRef, isQuizComplete);

  if (!isReady) {
    return null;
  }

  const screenOptions = {
    headerShown: false,
    animation: isReduceMotionEnabled ? 'none' : 'default',
  };
  // Cards that slide up, not native modals, which would cover the toast.
  const modalOptions = isReduceMotionEnabled
    ? {}
    : {animation: 'slide_from_bottom'};
  const fadeOptions = isReduceMotionEnabled ? {} : {animation: 'fade'};

  // The key restarts navigation when Retry recovers the quiz result.
  return (
    <NavigationContainer
      key={isProfileRead}
      ref={navigationRef}
      theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isQuizComplete && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="Capture" component={CaptureScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Share" component={ShareScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={fadeOptions}>
              <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
              <Stack.Screen name="Reveal" component={RevealScreen} />
            </Stack.Group>
          </>
        )}
        <Stack.Screen name="Quiz" component={QuizScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
