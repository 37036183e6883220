import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { addAttachment } from '@/storage/repositories/documents/attachments';

import type { DemoContext } from './demoContext';
import { createSamplePdf } from './samplePdf';

const DEMO_ATTACHMENTS = [
  ['Bella', 'Sample passport'],
  ['Cinnamon', 'Sample DNA test'],
  ['Cinnamon', 'Sample passport'],
] as const;

export async function seedDocuments({ session, services, getHorseId }: DemoContext): Promise<void> {
  const sourcePath = `${TEMPORARY_DIRECTORY}/sample.pdf`;
  for (const [horseName, title] of DEMO_ATTACHMENTS) {
    await services.fileStore.writeBytes(sourcePath, createSamplePdf(`${title} of ${horseName}`));
    await addAttachment(session, services, { horseId: await getHorseId(horseName), title, sourcePath });
  }
}
