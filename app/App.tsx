import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui';
import { fontFiles } from '@/constants/type';

import { ChosenTheme } from './ChosenTheme';
import { ContentGate } from './ContentGate';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { RecordsGate } from './RecordsGate';

void SplashScreen.preventAutoHideAsync();

const FONTS = { ...fontFiles, ...Ionicons.font, ...MaterialCommunityIcons.font };

export function App() {
  // A font that fails to load leaves the system's in its place, which beats not starting.
  const fontsSettled = useFonts(FONTS).some(Boolean);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RecordsGate>
          <ChosenTheme>
            <ErrorBoundary onCrash={SplashScreen.hide}>
              {(recovering) => (
                <ToastProvider>
                  <ContentGate awaitingFonts={!fontsSettled} onReady={SplashScreen.hide}>
                    <Navigation ignoreLink={recovering} />
                  </ContentGate>
                </ToastProvider>
              )}
            </ErrorBoundary>
          </ChosenTheme>
        </RecordsGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
