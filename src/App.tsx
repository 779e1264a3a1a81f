import {useState, type ReactElement} from 'react';
import {AppProviders} from 'AppProviders';
import {CrashBoundary} from 'components/CrashBoundary';
import {createAppStore} from 'data/redux/store';
import {AppNavigation} from 'navigation';
import type {AppServices} from 'services';

export function App({services}: {services: AppServices}): ReactElement {
  const [{store}] = useState(() => createAppStore(services));
  return (
    <CrashBoundary crashReporter={services.crashReporter}>
      <AppProviders services={services} store={store}>
        <AppNavigation />
      </AppProviders>
    </CrashBoundary>
  );
}
