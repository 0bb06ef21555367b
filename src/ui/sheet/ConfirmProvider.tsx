import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { SPACE } from '../theme';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

interface Confirmation {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const ConfirmContext = createContext<(confirmation: Confirmation) => Promise<boolean>>(() => {
  throw new Error('requestConfirmation was called outside ConfirmProvider.');
});

/** Returns `requestConfirmation`, which resolves to whether the user confirmed. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Wraps `SheetProvider`, so that the content of a sheet can request a confirmation too. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<Confirmation & { resolve: (answer: boolean) => void }>();

  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <SheetProvider>
        {children}
        {request && (
          <Sheet
            key={request.title}
            title={request.title}
            message={request.message}
            onClose={() => resolveRequest(false)}
          >
            <View style={styles.buttons}>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="plain"
                onPress={() => resolveRequest(false)}
              />
            </View>
          </Sheet>
        )}
      </SheetProvider>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.xs },
});
