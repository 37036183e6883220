import { LANGUAGES } from '@/models/settings/settings';

const LAZY_LIBRARIES = ['xlsx', 'docx', 'papaparse', 'read-excel-file/universal', 'fflate', '@streamparser/json'];

/** Returns the list to which each of `moduleNames` is added when it is evaluated. */
function trackEvaluation(moduleNames: readonly string[]): string[] {
  const evaluatedNames: string[] = [];
  for (const moduleName of moduleNames) {
    jest.doMock(moduleName, () => {
      evaluatedNames.push(moduleName);
      return jest.requireActual(moduleName);
    });
  }
  return evaluatedNames;
}

const evaluatedLibraries = trackEvaluation(LAZY_LIBRARIES);
const evaluatedLocales = trackEvaluation(LANGUAGES.map((language) => `@/i18n/locales/${language}`));

// A static import would evaluate the app before the tracking starts.
const { launchApp } = jest.requireActual<typeof import('./appDriver')>('./appDriver');

async function launchGermanApp() {
  const { updateSettings } = await import('@/storage/repositories/settings/settings');
  const { insertMare } = await import('./factories/horses');
  const { createTestDevice } = await import('./testDevice');
  const { database, services } = await createTestDevice();
  await updateSettings(database, { language: 'de' });
  await insertMare(database);
  await launchApp(services);
}

describe('startup', () => {
  it('evaluates no export or import library', async () => {
    await launchGermanApp();

    expect(evaluatedLibraries).toEqual([]);
  });

  it('loads only the language of the settings', async () => {
    await launchGermanApp();

    expect(evaluatedLocales).toEqual(['@/i18n/locales/de']);
  });
});
