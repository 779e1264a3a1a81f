import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import type {CrashReporter} from 'services/crashReporter';

function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <Screen
        hasFooterBorder={false}
        footer={
          <Button
            label={t('failures.restart')}
            icon="refresh"
            onPress={() => resetErrorBoundary()}
          />
        }>
        <EmptyState
          illustration="bow"
          title={t('failures.crashTitle')}
          message={t('failures.crashMessage')}
        />
      </Screen>
    </SafeAreaProvider>
  );
}

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/**
 * Must enclose the providers too. React Native turns an uncaught render error into a native crash
 * that bypasses the global handler, so its message would reach Crashlytics.
 */
export function CrashBoundary({crashReporter, children}: CrashBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter.recordError(error, 'render')}>
      {children}
    </ErrorBoundary>
  );
}
