import { z } from 'zod';

import { dateSchema, idSchema, MAX_LINE_LENGTH, requiredLineSchema } from '../validation';

export const ATTACHMENT_KINDS = ['photo', 'pdf'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const attachmentInputSchema = z.object({ title: requiredLineSchema });
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;

export const attachmentSchema = attachmentInputSchema.extend({
  id: idSchema,
  horseId: idSchema,
  /** The day on which the file was attached. */
  date: dateSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  path: z.string(),
  sizeBytes: z.number().int().positive(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** Returns `fileName` without its extension as a valid title, or null when nothing is left. */
export function createAttachmentTitle(fileName: string): string | null {
  const baseName = fileName.replace(/\.(pdf|jpe?g|png)$/i, '');
  return baseName.trim().slice(0, MAX_LINE_LENGTH) || null;
}
