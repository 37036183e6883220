export type ImporterErrorCode =
  | 'importer:errors.fileTooLarge'
  | 'importer:errors.tooManyRows'
  | 'importer:errors.tooManyColumns'
  | 'importer:errors.workbookTooLarge'
  | 'importer:errors.legacyExcel'
  | 'importer:errors.unsupportedType'
  | 'importer:errors.corruptWorkbook'
  | 'importer:errors.unbalancedQuote'
  | 'importer:errors.emptyFile';
