import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MessageBar } from '@/components/MessageBar';
import { ModalHost } from '@/components/ModalHost';
import { t } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashBoundary } from '@/screens/Failure/CrashBoundary';
import { FailureScreen } from '@/screens/Failure/FailureScreen';
import type { Services } from '@/services/types';
import { AppModelContext, useAppModel } from '@/state/AppModelContext';
import { createAppModel } from '@/state/createAppModel';
import { FONT_FILES } from '@/theme/fontFiles';
import { PaletteProvider } from '@/theme/PaletteProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [appModel] = useState(() => createAppModel(services));
  return (
    <AppModelContext value={appModel}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaletteProvider>
              <CrashBoundary onCrash={appModel.telemetry.reportCrash}>
                <LoadedApp />
              </CrashBoundary>
            </PaletteProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppModelContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
function LoadedApp(): ReactNode {
  const { loadStoredData } = useAppModel();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [dataStatus, setDataStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const isLoading = dataStatus === 'loading' || (!areFontsLoaded && fontError === null);

  const loadData = useCallback(() => {
    loadStoredData().then(
      () => setDataStatus('ready'),
      () => setDataStatus('failed'),
    );
  }, [loadStoredData]);
  useEffect(loadData, [loadData]);

  // Deferred like the body of a screen, so that the splash screen uncovers a complete Home.
  const isSplashNeeded = useDeferredValue(isLoading);
  useEffect(() => {
    if (!isSplashNeeded) SplashScreen.hide();
  }, [isSplashNeeded]);

  if (isLoading) return null;
  // Without a successful read, any write could replace data that is still stored.
  if (dataStatus === 'failed') {
    return (
      <FailureScreen
        title={t('storage.readFailed')}
        detail={t('storage.readFailedDetail')}
        onRetry={loadData}
      />
    );
  }
  return (
    <ModalHost>
      <RootNavigator />
      <MessageBar />
    </ModalHost>
  );
}
