import { useRef, useState } from 'react';

import { useDialogs } from './useDialogs';

interface ActionRunner {
  /** Runs `action` and shows its failure in a dialog. Ignored while an earlier action of this runner is pending. */
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/** `errorTitle` replaces "Nothing was saved" for an action that is not a save. */
export function useAction(errorTitle?: string): ActionRunner {
  const { showError } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runExclusiveAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showError(error, errorTitle);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction: (action) => void runExclusiveAction(action), isRunning };
}
