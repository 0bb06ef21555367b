import { AppState } from 'react-native';
import type { AppLifecycle } from '../../services/system';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToState(listener) {
      // iOS is `inactive` behind a system prompt, while the app is still visible.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener('foreground');
        if (appState === 'background') listener('background');
      });
      return () => subscription.remove();
    },
  };
}
