import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BriefTouchShield } from '../TouchShield';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => {
  throw new Error('A sheet was rendered outside SheetProvider.');
});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openedCount, setOpenedCount] = useState(0);
  const [closedCount, setClosedCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenedCount((count) => count + 1);
    return () => setClosedCount((count) => count + 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <View style={styles.filled}>
        <PortalProvider>
          <View aria-hidden={openedCount > closedCount} collapsable={false} style={styles.filled}>
            {children}
          </View>
        </PortalProvider>
        {/* A sheet that opens or closes puts another control under the finger of a double tap. */}
        {openedCount > 0 && <BriefTouchShield key={openedCount + closedCount} />}
      </View>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
});
