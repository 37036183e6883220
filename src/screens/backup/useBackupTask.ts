import { useEffect, useRef, useState } from 'react';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useRefreshBackups } from '@/hooks/backup';
import type { BackupPhase, RestoreSummary } from '@/models/backup/restoreSummary';
import { useServices } from '@/services/Services';

const WAKE_LOCK_TAG = 'backup';

export type TaskStep =
  | { type: 'progress'; phase: BackupPhase; fraction: number }
  | { type: 'confirmation'; summary: RestoreSummary; onConfirm: () => void };

export interface TaskControls {
  /** Throws once the user has cancelled, which unwinds the operation. */
  reportProgress: (phase: BackupPhase, fraction: number) => void;
  confirmRestore: (summary: RestoreSummary) => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  cancellation: Promise<null>;
}

type TaskOperation = (controls: TaskControls) => Promise<void>;

export interface BackupTask {
  /** What to show in place of the screen, or null. */
  step: TaskStep | null;
  /** Does nothing unless the current step is cancellable. */
  cancelTask: () => void;
  /** Runs `operation` and shows its failure under `errorTitle`. Ignored while another one runs. */
  runTask: (errorTitle: string, operation: TaskOperation) => void;
}

/** A restore can be cancelled until it is confirmed. */
export function isStepCancellable(step: TaskStep): boolean {
  return step.type === 'confirmation' || step.phase === 'downloading' || step.phase === 'validating';
}

export function useBackupTask(): BackupTask {
  const { wakeLock } = useServices();
  const { showError } = useDialogs();
  const refreshBackups = useRefreshBackups();
  const [step, setStep] = useState<TaskStep | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // An unanswered confirmation would otherwise hold the backup lock for good.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createControls(signal: AbortSignal): TaskControls {
    const cancellation = new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));
    return {
      cancellation,
      reportProgress(phase, fraction) {
        if (signal.aborted) throw new Error(`The task was cancelled in phase "${phase}"`);
        setStep({ type: 'progress', phase, fraction });
      },
      async confirmRestore(summary) {
        const confirmation = new Promise<true>((resolve) =>
          setStep({ type: 'confirmation', summary, onConfirm: () => resolve(true) }),
        );
        if ((await Promise.race([confirmation, cancellation])) === null) return false;
        setStep({ type: 'progress', phase: summary.hasSafetyBackup ? 'savingSafetyBackup' : 'replacing', fraction: 0 });
        return true;
      },
    };
  }

  async function runExclusiveTask(errorTitle: string, operation: TaskOperation): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const releaseWakeLock = wakeLock.acquireLock(WAKE_LOCK_TAG);
    try {
      await operation(createControls(controller.signal));
    } catch (error) {
      if (!controller.signal.aborted) showError(error, errorTitle);
    } finally {
      releaseWakeLock();
      controllerRef.current = null;
      setStep(null);
      refreshBackups();
    }
  }

  return {
    step,
    cancelTask() {
      if (step && isStepCancellable(step)) controllerRef.current?.abort();
    },
    runTask: (errorTitle, operation) => void runExclusiveTask(errorTitle, operation),
  };
}
