import { BYTES_PER_MEGABYTE } from '../backup/backupFormat';
import { DomainError } from '../DomainError';
import type { AttachmentKind } from './attachment';

const MAX_ATTACHMENT_MEGABYTES = 20;

/** PDF readers accept a signature anywhere in this many leading bytes. */
export const FILE_HEADER_BYTE_COUNT = 1024;

export const PDF_MIME_TYPE = 'application/pdf';

export interface FileFormat {
  kind: AttachmentKind;
  extension: string;
  mimeType: string;
  /** Matches the file header, decoded as Latin-1. */
  signature: RegExp;
}

const FILE_FORMATS: readonly FileFormat[] = [
  { kind: 'photo', extension: 'jpg', mimeType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
  { kind: 'photo', extension: 'png', mimeType: 'image/png', signature: /^\x89PNG/ },
  { kind: 'pdf', extension: 'pdf', mimeType: PDF_MIME_TYPE, signature: /%PDF-\d/ },
];

export const ATTACHMENT_MIME_TYPES = FILE_FORMATS.map(({ mimeType }) => mimeType);

export function assertAttachmentSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new DomainError(
    'documents:errors.fileTooLarge',
    `Expected at most ${MAX_ATTACHMENT_MEGABYTES} MB, received sizeBytes ${sizeBytes}`,
    { values: { megabytes: MAX_ATTACHMENT_MEGABYTES } },
  );
}

/** Identifies a file by `header`, its leading bytes, because a picked file's name and MIME type can be wrong. */
export function detectFileFormat(header: Uint8Array): FileFormat {
  const headerText = String.fromCharCode(...header);
  const format = FILE_FORMATS.find(({ signature }) => signature.test(headerText));
  if (format) return format;
  throw new DomainError(
    'documents:errors.unsupportedFile',
    'Expected a PDF, JPEG or PNG signature in header, found none',
  );
}
