import { createAttachmentTitle } from './attachment';

it.each([
  ['Passport.PDF', 'Passport'],
  ['Scan 1.5.2025', 'Scan 1.5.2025'],
  [' .jpeg', null],
  [`${'a'.repeat(250)}.pdf`, 'a'.repeat(200)],
])('derives a title from file name %#', (fileName, expectedTitle) => {
  expect(createAttachmentTitle(fileName)).toBe(expectedTitle);
});
