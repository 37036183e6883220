/** Why a file is refused as a backup. */
export type RefusalCause =
  | 'emptyFile'
  | 'truncatedFile'
  | 'foreignFile'
  | 'newerFile'
  | 'malformedFile'
  | 'invalidRecord'
  | 'countMismatch'
  | 'brokenReference'
  | 'ancestryCycle'
  | 'invalidEmbeddedFile'
  | 'limitExceeded';

export type BackupErrorCode =
  | `backup:errors.${RefusalCause}`
  | 'backup:errors.notEnoughSpace'
  | 'backup:errors.icloudUnavailable'
  | 'backup:errors.icloudFailed'
  | 'backup:errors.directoryUnavailable'
  | 'backup:errors.directoryFailed'
  | 'backup:errors.directoryUnsupported';
