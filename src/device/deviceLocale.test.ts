import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-US', currencyCode: 'USD' },
    { languageTag: 'es-MX', currencyCode: 'MXN' },
  ],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
}));

it('reads the preferences of an American phone', () => {
  expect(getDeviceLocale()).toEqual({
    languageTags: ['en-US', 'es-MX'],
    currencyCode: 'USD',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});
