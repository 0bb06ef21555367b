import { useRef, useState } from 'react';
import { formatCount } from '../../domain/format/quantities';
import type { ProgressListener } from '../../services/archiver';
import { useAppDispatch } from '../../store/hooks';
import type { ExportThunk } from '../../store/storage/backupThunks';
import { Sheet } from '../../ui/sheet/Sheet';
import { useToast } from '../../ui/toast/useToast';
import { TaskProgress } from './TaskProgress';

/** A small archive is ready sooner than this, and opens the share sheet with nothing before it. */
const PROGRESS_DELAY_MS = 300;

interface ExportRequest {
  createThunk: (onProgress: ProgressListener) => ExportThunk;
  unreadableProjectCount?: number;
}

function describeOmissions(missingFileCount: number, unreadableProjectCount: number) {
  const omissions = [
    missingFileCount > 0 && formatCount(missingFileCount, 'missing file'),
    unreadableProjectCount > 0 && formatCount(unreadableProjectCount, 'unreadable project'),
  ].filter(Boolean);
  return omissions.length > 0 ? `Shared without ${omissions.join(' and ')}.` : null;
}

/** Runs one export at a time and reports its errors. The caller renders `progressSheet`. */
export function useArchiveExport(title: string) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isRunning = useRef(false);
  const [fraction, setFraction] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function runExport({ createThunk, unreadableProjectCount = 0 }: ExportRequest) {
    if (isRunning.current) {
      setIsSheetOpen(true);
      return;
    }
    isRunning.current = true;
    setFraction(0);
    const timeoutId = setTimeout(() => setIsSheetOpen(true), PROGRESS_DELAY_MS);
    const result = await dispatch(createThunk(setFraction));
    clearTimeout(timeoutId);
    setIsSheetOpen(false);
    isRunning.current = false;

    if (!result.ok) {
      showToast({ message: result.error, tone: 'error' });
    } else if (result.value.wasShared) {
      const message = describeOmissions(result.value.missingFileCount, unreadableProjectCount);
      if (message) showToast({ message, tone: 'error' });
    }
  }

  const progressSheet = isSheetOpen && fraction < 1 && (
    <Sheet
      title={title}
      message="Keep the app open until the file is ready to send."
      onClose={() => setIsSheetOpen(false)}
    >
      <TaskProgress label="Packing files" fraction={fraction} />
    </Sheet>
  );
  return { runExport, progressSheet };
}
