import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../components/hooks/useServices';
import type { Services } from '../services/services';
import { createStore, type AppStore } from '../store/createStore';
import { AppContent } from './AppContent';
import { RecoveryBoundary } from './RecoveryBoundary';
import { TimeProvider } from './TimeProvider';

/** Returns the root component of the app running on `services`. */
export function createApp(services: Services) {
  // Created at the first render, so that a failure reaches the recovery screen and a background
  // notification event loads no data. It outlives a remount, which keeps changes not yet written.
  let store: AppStore | undefined;
  const getStore = () => (store ??= createStore(services));

  function ConnectedApp() {
    return (
      <Provider store={getStore()}>
        <ServicesContext value={services}>
          <TimeProvider>
            <AppContent />
          </TimeProvider>
        </ServicesContext>
      </Provider>
    );
  }

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <RecoveryBoundary>
              <ConnectedApp />
            </RecoveryBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
