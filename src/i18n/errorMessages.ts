import type { z } from 'zod';

import { DomainError, type ErrorCode } from '@/models/DomainError';

import type { Translate } from './createI18n';

function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.cause ? isDiskFullError(error.cause) : /disk is full|ENOSPC|no space|enough space/i.test(error.message);
}

/** Returns the user's message for `error`. Its own message is never shown, because it can contain SQL and records. */
export function translateError(t: Translate, error: unknown): string {
  if (error instanceof DomainError) return t(error.code, { replace: error.details.values });
  return isDiskFullError(error) ? t('common:errors.diskFull') : t('common:errors.unexpected');
}

export function translateIssue(t: Translate, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom' && issue.params?.errorCode) return t(issue.params.errorCode as ErrorCode);
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('common:errors.required');
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common:errors.textTooLong', { maxLength: Number(issue.maximum) });
  }
  return t('common:errors.invalidValue');
}
