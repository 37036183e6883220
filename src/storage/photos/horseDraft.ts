import type { HorseDraft } from '@/models/horses/horseForm';
import { saveJsonFile } from '@/services/jsonFiles';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import type { Services } from '@/services/Services';

// Android may destroy the app while the camera is open. This file holds the editor's values meanwhile.
const DRAFT_PATH = 'drafts/horse.json';

type DraftServices = Pick<Services, 'fileStore' | 'photoPicker'>;

export async function pickPhotoKeepingDraft(
  { fileStore, photoPicker }: DraftServices,
  source: PhotoSource,
  { horseId, values }: HorseDraft,
): Promise<PhotoPickResult> {
  // An earlier pick is left out: it is a temporary file, which the next launch deletes.
  const draft: HorseDraft = { horseId, values: { ...values, photo: undefined }, isInterrupted: true };
  await saveJsonFile({ fileStore }, DRAFT_PATH, draft);
  try {
    return await photoPicker.pickPhoto(source);
  } finally {
    await fileStore.deleteFile(DRAFT_PATH);
  }
}

/** Returns, once, the draft of an interrupted pick, with the photo if the pick completed. */
export async function takeInterruptedDraft({ fileStore, photoPicker }: DraftServices): Promise<HorseDraft | null> {
  if (!(await fileStore.hasFile(DRAFT_PATH))) return null;
  const draftBytes = await fileStore.readBytes(DRAFT_PATH);
  await fileStore.deleteFile(DRAFT_PATH);

  const draft = JSON.parse(new TextDecoder().decode(draftBytes)) as HorseDraft;
  const photo = await photoPicker.takePendingPhoto();
  return photo ? { ...draft, values: { ...draft.values, photo } } : draft;
}
