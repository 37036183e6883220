export type FoalingErrorCode =
  | 'foaling:errors.futureTime'
  | 'foaling:errors.beforeBirth'
  | 'foaling:errors.startAfterBirth'
  | 'foaling:errors.endBeforeStart'
  | 'foaling:errors.birthTimeMissing'
  | 'foaling:errors.sexMissing'
  | 'foaling:errors.foalsExist';
