import { createTestLocalization } from '@test/testDevice';

import { createPlanTreatment, formatDueStatus } from './careLabels';

it.each([
  ['2026-01-22', '1 day overdue'],
  ['2026-01-23', 'Due today'],
  ['2026-01-24', 'Due tomorrow'],
  ['2026-01-27', 'In 4 days · 27 Jan'],
  ['2027-01-05', 'Due 5 Jan 2027'],
])('formats the due date %s as "%s" on 23 January 2026', async (dueDate, expectedText) => {
  expect(formatDueStatus(await createTestLocalization(), dueDate)).toBe(expectedText);
});

it.each([
  ['foalVaccination2', 'vaccination', 'Influenza and tetanus', 'Dose 2'],
  ['foalDeworming1', 'deworming', null, ''],
  ['foalCheck', 'vet', 'Foal check and IgG test', ''],
] as const)('records the plan item %s as %s %p', async (templateKey, kind, product, notes) => {
  const treatment = createPlanTreatment(
    await createTestLocalization(),
    { kind, templateKey, title: null },
    '2026-01-23',
  );

  expect(treatment).toMatchObject({ kind, product, notes });
});
