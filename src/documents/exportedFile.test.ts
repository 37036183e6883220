import { createFileName } from './exportedFile';

it.each([
  [['Finances', 2025, null], 'Finances-2025.pdf'],
  [['Kupní smlouva', 'Šárka'], 'Kupní-smlouva-Šárka.pdf'],
  [['Contract', '<b>&"Łucja"'], 'Contract-b-Łucja.pdf'],
  [['../a\\b:c%20#?'], 'a-b-c-20.pdf'],
  [['Kauf\u00advertrag'], 'Kaufvertrag.pdf'],
  [['🐴'], 'Foalio.pdf'],
  [['a'.repeat(300)], `${'a'.repeat(80)}.pdf`],
])('creates a safe file name, case %#', (parts, expectedName) => {
  expect(createFileName(parts, 'pdf')).toBe(expectedName);
});
