import { z } from 'zod';

import { type Instant, MILLISECONDS_PER_DAY } from '@/models/dates';
import { LEAD_DAYS_LIMITS } from '@/models/settings/settings';
import { type JsonFileServices, readJsonFile, saveJsonFile } from '@/services/jsonFiles';

// A file, not a table: it describes this phone's notifications, so it belongs in no backup and must cause no commit.
const TRIGGER_LOG_PATH = 'state/reminders.json';
/** After this time the event of a triggered reminder has passed. */
const RETENTION_MS = (LEAD_DAYS_LIMITS.max + 1) * MILLISECONDS_PER_DAY;

/** The time for which each event's reminder was last scheduled, by event key. */
export type TriggerLog = Record<string, Instant>;

export async function readTriggerLog(services: JsonFileServices): Promise<TriggerLog> {
  return (await readJsonFile(services, TRIGGER_LOG_PATH, z.record(z.string(), z.string()))) ?? {};
}

/** Stores `pendingEntries` together with the entries of `previousLog` that triggered shortly before `now`. */
export async function updateTriggerLog(
  services: JsonFileServices,
  previousLog: TriggerLog,
  pendingEntries: TriggerLog,
  now: Instant,
): Promise<void> {
  const triggeredEntries = Object.entries(previousLog).filter(
    ([, triggerAt]) => triggerAt <= now && Date.parse(now) - Date.parse(triggerAt) < RETENTION_MS,
  );
  const log = { ...Object.fromEntries(triggeredEntries), ...pendingEntries };
  if (JSON.stringify(log) !== JSON.stringify(previousLog)) await saveJsonFile(services, TRIGGER_LOG_PATH, log);
}
