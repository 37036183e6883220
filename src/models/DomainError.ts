import type { BreedingErrorCode } from './breeding/errorCodes';
import type { CareErrorCode } from './care/errorCodes';
import type { FinancesErrorCode } from './finances/errorCodes';
import type { SalesErrorCode } from './sales/errorCodes';
import type { ImporterErrorCode } from './importer/errorCodes';
import type { BackupErrorCode } from './backup/errorCodes';
import type { DocumentsErrorCode } from './documents/errorCodes';
import type { FoalingErrorCode } from './foaling/errorCodes';
import type { HorsesErrorCode } from './horses/errorCodes';

/** Each code is also the translation key of its message, so the compiler rejects a code without a message. */
export type ErrorCode =
  | 'common:errors.recordNotFound'
  | 'common:errors.futureDate'
  | 'common:errors.databaseTooNew'
  | 'common:errors.required'
  | BreedingErrorCode
  | CareErrorCode
  | FinancesErrorCode
  | SalesErrorCode
  | ImporterErrorCode
  | BackupErrorCode
  | DocumentsErrorCode
  | FoalingErrorCode
  | HorsesErrorCode;

export interface DomainErrorDetails {
  /** The input field at fault. An editor shows the message beside it. */
  field?: string;
  /** Interpolation values of the translated message. */
  values?: Record<string, string | number>;
}

/** A refusal that the user can act on. `message` is for developers; the UI translates `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: DomainErrorDetails;

  constructor(code: ErrorCode, message: string, details: DomainErrorDetails = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
