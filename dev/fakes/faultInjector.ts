/** Makes the fake database and file store fail on demand. An operation is an SQL statement, or "<method> <path>". */
export interface FaultInjector {
  /** Throws if `operation` is set to fail. The fakes call it before each operation. */
  checkOperation: (operation: string) => void;
  /** Fails each later operation that matches, with a disk-full error. `index` counts from 0 since this call. */
  failWhen: (predicate: (operation: string, index: number) => boolean) => void;
  clearFaults: () => void;
}

export function createFaultInjector(): FaultInjector {
  let shouldFail: ((operation: string, index: number) => boolean) | null = null;
  let operationIndex = 0;
  return {
    checkOperation(operation) {
      if (shouldFail?.(operation, operationIndex++)) throw new Error('database or disk is full');
    },
    failWhen(predicate) {
      shouldFail = predicate;
      operationIndex = 0;
    },
    clearFaults() {
      shouldFail = null;
    },
  };
}
