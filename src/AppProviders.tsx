import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DoubleTapGuard} from 'components/DoubleTapGuard';
import {FailureNoticeHost} from 'components/FailureNoticeHost';
import {SheetHost} from 'components/Sheet/SheetHost';
import {ToastHost} from 'components/Toast';
import {useAppSelector} from 'data/redux/hooks';
import type {AppStore} from 'data/redux/store';
import {ServicesContext, type AppServices} from 'services';
import {colors, LARGE_TEXT_SCALE, TextScaleContext} from 'theme';
import {paperSettings, paperTheme} from 'theme/libraryThemes';

interface AppProvidersProps {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
}

function TextScaleProvider({children}: {children: ReactNode}): ReactElement {
  const isLargeText = useAppSelector(state => state.preferences.isLargeText);
  return <TextScaleContext value={isLargeText ? LARGE_TEXT_SCALE : 1}>{children}</TextScaleContext>;
}

export function AppProviders({services, store, children}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <TextScaleProvider>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <FailureNoticeHost>
                  <DoubleTapGuard>
                    <ToastHost>
                      <SheetHost>{children}</SheetHost>
                    </ToastHost>
                  </DoubleTapGuard>
                </FailureNoticeHost>
              </PaperProvider>
            </TextScaleProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.background}});
