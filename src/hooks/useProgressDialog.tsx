import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '../components/overlays/Dialog';
import { ProgressBar } from '../components/ProgressBar';
import type { ProgressListener } from '../storage/repository';
import { useTheme } from './useTheme';

interface Progress {
  title: string;
  /** Null until the task reports one. */
  fraction: number | null;
}

interface ProgressDialogControls {
  /** Blocks the screen while `task` runs. */
  runWithProgress: <T>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<T>,
  ) => Promise<T>;
  progressDialog: ReactElement | null;
}

/** A large import reports hundreds of fractions, and rendering each would double its time. */
const MIN_FRACTION_STEP = 0.1;

export function useProgressDialog(): ProgressDialogControls {
  const { colors } = useTheme();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function runWithProgress<T>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<T>,
  ): Promise<T> {
    let nextFraction = 0;
    function handleProgress(fraction: number): void {
      if (fraction < nextFraction) return;
      nextFraction = Math.min(1, fraction + MIN_FRACTION_STEP);
      setProgress({ title, fraction });
    }

    setProgress({ title, fraction: null });
    try {
      return await task(handleProgress);
    } finally {
      setProgress(null);
    }
  }

  const progressDialog = progress && (
    <Dialog title={progress.title} message="Keep Wagenest open.">
      {progress.fraction === null ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <ProgressBar progress={progress.fraction} accessibilityLabel={progress.title} />
      )}
    </Dialog>
  );
  return { runWithProgress, progressDialog };
}
