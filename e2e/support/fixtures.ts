import { expect, test as base } from '@playwright/test';

import { createI18nFromResources, type Translate } from '@/i18n/createI18n';
import { resources as de } from '@/i18n/locales/de';
import { resources as en } from '@/i18n/locales/en';
import type { TextSize } from '@/models/settings/settings';

import { AppPage } from './AppPage';

// Playwright does not transpile the dynamic imports through which the app loads a language.
const RESOURCES = { de, en };

export interface AppOptions {
  language: keyof typeof RESOURCES;
  textSize: TextSize;
}

export const test = base.extend<AppOptions & { app: AppPage; t: Translate }>({
  language: ['en', { option: true }],
  textSize: ['normal', { option: true }],
  t: async ({ language }, provide) => provide((await createI18nFromResources(language, RESOURCES[language])).t),
  app: async ({ page, language, textSize, t }, provide, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    const outputDirectory = `screenshots/${testInfo.project.name.replace('screenshots-', '')}`;
    await provide(new AppPage(page, t, { language, textSize }, outputDirectory));
    expect(pageErrors).toEqual([]);
  },
});
