export type BreedingErrorCode =
  | 'breeding:errors.notAMare'
  | 'breeding:errors.notAStallion'
  | 'breeding:errors.donorIsRecipient'
  | 'breeding:errors.beforeBirth'
  | 'breeding:errors.beforeCovering'
  | 'breeding:errors.beforeConfirmation'
  | 'breeding:errors.afterOutcome'
  | 'breeding:errors.otherPregnancyConfirmed'
  | 'breeding:errors.outcomeAlreadyRecorded'
  | 'breeding:errors.hasFoaling'
  | 'season:errors.nextCheckBeforeExam'
  | 'season:errors.heartbeatWithoutEmbryo';
