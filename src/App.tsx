import type {ReactElement} from 'react';
import {AppProviders} from 'AppProviders';
import {CrashBoundary} from 'components/CrashBoundary';
import type {AppStore} from 'data/redux/store';
import {AppNavigation} from 'navigation';
import type {AppServices} from 'services';

interface AppProps {
  services: AppServices;
  store: AppStore;
}

export function App({services, store}: AppProps): ReactElement {
  return (
    <CrashBoundary crashReporter={services.crashReporter}>
      <AppProviders services={services} store={store}>
        <AppNavigation />
      </AppProviders>
    </CrashBoundary>
  );
}
