import { z } from 'zod';

import {
  createFieldIssue,
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_NOTES_LENGTH,
  nameSchema,
  notesSchema,
  optionalLineSchema,
  optionalNameSchema,
} from '../validation';
import { BREED_OPTIONS } from './breeds';

export const SEXES = ['stallion', 'mare', 'gelding'] as const;
export type Sex = (typeof SEXES)[number];

export const FOAL_STATUSES = ['available', 'reserved', 'sold', 'staying'] as const;
export type FoalStatus = (typeof FOAL_STATUSES)[number];

export const ARCHIVE_REASONS = ['sold', 'died', 'other'] as const;

export type ParentRole = 'sire' | 'dam';

/** A gelding may be a sire: he can have bred before he was gelded. */
export const PARENT_SEXES: Record<ParentRole, readonly Sex[]> = { sire: ['stallion', 'gelding'], dam: ['mare'] };

/** `YYYY-MM-DD`, or `YYYY` when only the year is known. */
const birthDateSchema = z.string().refine((text) => /^[12]\d{3}$/.test(text) || z.regexes.date.test(text), {
  params: createFieldIssue('birthDate', 'horses:errors.invalidBirthYear').params,
});

export const horseInputSchema = z.object({
  name: nameSchema,
  sex: z.enum(SEXES),
  breedCode: z.enum(BREED_OPTIONS).nullable(),
  /** A `CoatColour` code or free text. */
  colour: optionalLineSchema,
  birthDate: birthDateSchema.nullable(),
  microchip: optionalLineSchema,
  registrationNo: optionalLineSchema,
  dnaProfile: createOptionalTextSchema(MAX_NOTES_LENGTH),
  sireId: idSchema.nullable(),
  /** Set only while `sireId` is null. */
  sireName: optionalNameSchema,
  damId: idSchema.nullable(),
  /** Set only while `damId` is null. */
  damName: optionalNameSchema,
  isExternal: z.boolean(),
  isFoal: z.boolean(),
  /** An ancestor that appears in pedigrees but not in the stable's lists and reminders. */
  isPedigreeOnly: z.boolean(),
  notes: notesSchema,
});
export type HorseInput = z.infer<typeof horseInputSchema>;

export const archiveInputSchema = z.object({ archiveDate: dateSchema, archiveReason: z.enum(ARCHIVE_REASONS) });
export type ArchiveInput = z.infer<typeof archiveInputSchema>;

export const horseSchema = horseInputSchema.extend({
  id: idSchema,
  photoPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  foalStatus: z.enum(FOAL_STATUSES).nullable(),
  twinOfId: idSchema.nullable(),
  archiveDate: dateSchema.nullable(),
  archiveReason: z.enum(ARCHIVE_REASONS).nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Horse = z.infer<typeof horseSchema>;

/** The columns that lists and pickers need. */
export type HorseSummary = Pick<
  Horse,
  | 'id'
  | 'name'
  | 'sex'
  | 'breedCode'
  | 'colour'
  | 'birthDate'
  | 'microchip'
  | 'registrationNo'
  | 'thumbnailPath'
  | 'isExternal'
  | 'isFoal'
  | 'isPedigreeOnly'
  | 'foalStatus'
  | 'archiveReason'
>;

/** Every optional field of `HorseInput`, unset. */
export const HORSE_INPUT_DEFAULTS: Omit<HorseInput, 'name' | 'sex'> = {
  breedCode: null,
  colour: null,
  birthDate: null,
  microchip: null,
  registrationNo: null,
  dnaProfile: null,
  sireId: null,
  sireName: null,
  damId: null,
  damName: null,
  isExternal: false,
  isFoal: false,
  isPedigreeOnly: false,
  notes: '',
};
