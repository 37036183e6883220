export type DocumentsErrorCode =
  'documents:errors.fileTooLarge' | 'documents:errors.unsupportedFile' | 'documents:errors.fileMissing';
