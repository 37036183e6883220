export type HorsesErrorCode =
  | 'horses:errors.ancestryCycle'
  | 'horses:errors.sireIsMare'
  | 'horses:errors.damIsNotMare'
  | 'horses:errors.parentNotOlder'
  | 'horses:errors.offspringNotYounger'
  | 'horses:errors.breedingBeforeBirth'
  | 'horses:errors.sexHasRecords'
  | 'horses:errors.invalidBirthYear';
