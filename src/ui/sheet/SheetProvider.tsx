import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchShield } from '../TouchShield';

/** A sheet that opens or closes puts another control under the finger of a double tap. */
const SHIELD_DURATION_MS = 300;

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => {
  throw new Error('A sheet was rendered outside SheetProvider.');
});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const [shieldToken, setShieldToken] = useState<symbol | null>(null);

  const registerSheet = useCallback(() => {
    function changeSheetCount(difference: number) {
      setSheetCount((count) => count + difference);
      setShieldToken(Symbol());
    }
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, []);

  useEffect(() => {
    if (!shieldToken) return undefined;
    const timer = setTimeout(() => setShieldToken(null), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shieldToken]);

  return (
    <SheetRegistryContext value={registerSheet}>
      <View style={styles.filled}>
        <PortalProvider>
          <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.filled}>
            {children}
          </View>
        </PortalProvider>
        {shieldToken && <TouchShield />}
      </View>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
});
