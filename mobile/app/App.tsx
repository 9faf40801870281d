import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from '../component/ui/feedback/CrashBoundary';
import { FeedbackProvider } from '../component/ui/feedback/FeedbackProvider';
import { LayerHost } from '../component/ui/Layer';
import { PAPER_THEME } from '../constants/theme';
import { RuntimeContext } from './context';
import { Entrance } from './Entrance';
import type { Runtime } from './runtime';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <I18nextProvider i18n={runtime.i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={PAPER_THEME}>
                  <LayerHost>
                    <FeedbackProvider>
                      <StatusBar style="dark" />
                      <CrashBoundary>
                        <Entrance />
                      </CrashBoundary>
                    </FeedbackProvider>
                  </LayerHost>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
