import { getDeviceLanguage, getLocale } from './languages';

function createDeviceLocale(languageTags: string[]) {
  return { languageTags, currencyCode: null, firstWeekday: 1, uses24HourClock: null };
}

it.each([
  [['cs-CZ'], 'cs'],
  [['nl-NL', 'de-DE'], 'de'],
  [['ja-JP'], 'en'],
])('the device preferences %j give the language %s', (languageTags, expectedLanguage) => {
  expect(getDeviceLanguage(createDeviceLocale(languageTags))).toBe(expectedLanguage);
});

it.each([
  [['de-CH'], 'de-CH'],
  [['en-US'], 'de-DE'],
])('German on a device with %j uses the locale %s', (languageTags, expectedLocale) => {
  expect(getLocale('de', createDeviceLocale(languageTags))).toBe(expectedLocale);
});
