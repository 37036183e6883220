import type { z } from 'zod';

import type { Services } from './Services';

export type JsonFileServices = Pick<Services, 'fileStore' | 'logger'>;

/** Reads a small state file. Returns null when it is absent or, after an interrupted write, invalid. */
export async function readJsonFile<Value>(
  { fileStore, logger }: JsonFileServices,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (!(await fileStore.hasFile(path))) return null;
  const text = new TextDecoder().decode(await fileStore.readBytes(path));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    logger.logError(`Parsing ${path}`, error);
    return null;
  }
}

export function saveJsonFile({ fileStore }: Pick<Services, 'fileStore'>, path: string, value: unknown): Promise<void> {
  return fileStore.writeBytes(path, new TextEncoder().encode(JSON.stringify(value)));
}
