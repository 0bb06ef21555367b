import { useEffect } from 'react';
import { formatNameList } from '../../domain/format/quantities';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectUnsavedNames } from '../../store/storage/storageSelectors';
import { saveRetryRequested } from '../../store/storage/storageSlice';
import { useToast } from '../../ui/toast/useToast';

/** Mounted once at the root: reports each failed save on whichever screen is open. */
export function SaveFailureToast() {
  const store = useAppStore();
  const showToast = useToast();
  const failedSaveCount = useAppSelector((state) => state.storage.failedSaveCount);

  useEffect(() => {
    const getUnsavedNames = () => selectUnsavedNames(store.getState());
    if (failedSaveCount === 0 || getUnsavedNames().length === 0) return;
    showToast({
      message: `Couldn’t save ${formatNameList(getUnsavedNames(), 2)}. Free up storage and keep the app open.`,
      tone: 'error',
      action: { label: 'Retry', onPress: () => store.dispatch(saveRetryRequested()) },
      subscribeToExpiry: (dismiss) =>
        store.subscribe(() => {
          if (getUnsavedNames().length === 0) dismiss();
        }),
    });
  }, [failedSaveCount, showToast, store]);

  return null;
}
