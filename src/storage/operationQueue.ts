import type { FileStore } from '@/services/FileStore';

type OperationQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;
type FileStoreLock = <Result>(fileStore: FileStore, operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. It is not re-entrant. */
export function createOperationQueue(): OperationQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}

/** Returns a mutex with one queue per `FileStore`, which the screens and the background task therefore share. */
export function createFileStoreLock(): FileStoreLock {
  const queues = new WeakMap<FileStore, OperationQueue>();
  return (fileStore, operation) => {
    const enqueueOperation = queues.get(fileStore) ?? createOperationQueue();
    queues.set(fileStore, enqueueOperation);
    return enqueueOperation(operation);
  };
}
