import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { LANGUAGES, TEXT_SIZES } from '@/models/settings/settings';

import { DATABASE_FAULTS } from './faultControls';

const launchOptionsSchema = z
  .object({
    scenario: z.enum(['empty', 'demo', 'large']),
    language: z.enum(LANGUAGES),
    textSize: z.enum(TEXT_SIZES),
    fault: z.enum(DATABASE_FAULTS),
  })
  .partial();
export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the query of the launch URL. In a browser it also removes the query, so that a reload resets nothing. */
export async function takeLaunchOptions(): Promise<LaunchOptions> {
  const [, query = ''] = ((await Linking.getInitialURL()) ?? '').split('?');
  if (Platform.OS === 'web') history.replaceState(null, '', location.pathname);
  return launchOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
