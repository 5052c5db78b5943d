import { type FC, useMemo, useRef } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { FeedbackProvider } from './src/components/common/FeedbackProvider';
import { COLORS } from './src/constants/theme';
import {
  type Environment,
  EnvironmentContext,
} from './src/context/EnvironmentContext';
import { LocaleProvider } from './src/context/LocaleContext';
import { SessionProvider } from './src/context/SessionContext';
import { Navigation } from './src/navigation/Navigation';
import { sourceOf } from './src/services/firestore/read';

export type AppProps = Omit<Environment, 'source'>;

export const App: FC<AppProps> = ({ backend, device, settings }) => {
  const hasLaunched = useRef(false);
  const environment = useMemo(
    () => ({ backend, device, settings, source: sourceOf(backend) }),
    [backend, device, settings],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EnvironmentContext value={environment}>
          <LocaleProvider>
            <FeedbackProvider>
              <SessionProvider>
                <ErrorBoundary>
                  <Navigation hasLaunched={hasLaunched} />
                </ErrorBoundary>
              </SessionProvider>
            </FeedbackProvider>
          </LocaleProvider>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
