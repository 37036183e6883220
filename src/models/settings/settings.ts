import { z } from 'zod';

import { createNumberSchema, createOptionalTextSchema, optionalLineSchema } from '../validation';

export const LANGUAGES = ['cs', 'sk', 'en', 'de', 'fr', 'es', 'it', 'pl', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TEXT_SIZES = ['small', 'normal', 'large', 'huge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const AUTO_BACKUP_FREQUENCIES = ['off', 'daily', 'weekly'] as const;

export const LEAD_DAYS_LIMITS = { min: 0, max: 14 };

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const addressSchema = createOptionalTextSchema(500);

/** The seller on contracts and the letterhead on documents. */
export const stableProfileSchema = z.object({
  stableName: optionalLineSchema,
  ownerName: optionalLineSchema,
  address: addressSchema,
  contact: optionalLineSchema,
  taxNumber: optionalLineSchema,
  bankAccount: optionalLineSchema,
  vetPhone: optionalLineSchema,
});
export type StableProfile = z.infer<typeof stableProfileSchema>;

export const settingsSchema = stableProfileSchema.extend({
  language: z.enum(LANGUAGES),
  textSize: z.enum(TEXT_SIZES),
  isOnboarded: z.boolean(),
  areRemindersEnabled: z.boolean(),
  leadDays: createNumberSchema(LEAD_DAYS_LIMITS).int(),
  autoBackup: z.enum(AUTO_BACKUP_FREQUENCIES),
  defaultCurrency: currencySchema,
});
export type Settings = z.infer<typeof settingsSchema>;
