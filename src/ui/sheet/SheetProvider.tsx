import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => {
  throw new Error('A sheet was rendered outside SheetProvider.');
});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <View style={styles.filled}>
        <PortalProvider>
          <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.filled}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
});
