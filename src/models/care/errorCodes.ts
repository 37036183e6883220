export type CareErrorCode =
  | 'care:errors.nextDueNotAfterDate'
  | 'care:errors.measurementEmpty'
  | 'care:errors.birthDateMissing'
  | 'care:errors.alreadyDone'
  | 'care:errors.scanFollowsOutcome';
