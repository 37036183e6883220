import { applyImpliedOutcomes } from '@/models/breeding/coveringOutcomes';
import { findClosedRecordIds } from '@/models/care/nextDue';
import { groupItems } from '@/models/collections';
import { getLocalDate } from '@/models/dates';

import type { StableRows } from './stableRows';

function findById<Row extends { id: string }>(rows: readonly Row[], id: string | null) {
  return rows.find((row) => row.id === id);
}

/** Ignores absent dates and instants. */
function expectChronologicalOrder(...values: (string | null | undefined)[]) {
  const presentValues = values.filter(Boolean);
  expect(presentValues).toEqual([...presentValues].sort());
}

function expectConsistentCoverings({ coverings, horses, foalings }: StableRows) {
  for (const mareCoverings of groupItems(coverings, ({ mareId }) => mareId).values()) {
    expect(mareCoverings.filter(({ pregnancyState }) => pregnancyState === 'confirmed').length).toBeLessThan(2);
    expect(mareCoverings).toEqual(expect.arrayContaining(applyImpliedOutcomes(mareCoverings)));
  }
  for (const { id, mareId, date, confirmedDate, closedDate, pregnancyState } of coverings) {
    const mare = findById(horses, mareId);
    const foaling = foalings.find(({ coveringId }) => coveringId === id);
    expect(mare?.sex).toBe('mare');
    expect(pregnancyState === 'foaled').toBe(foaling?.isFinished ?? false);
    expectChronologicalOrder(mare?.birthDate, date, confirmedDate, closedDate);
    expectChronologicalOrder(date, foaling && getLocalDate(foaling.startedAt));
  }
}

function expectConsistentBirths({ births, foalings, horses }: StableRows) {
  for (const { foalingId, foalId, bornAt, standingAt } of births) {
    const foaling = findById(foalings, foalingId);
    expectChronologicalOrder(foaling?.startedAt, bornAt, foaling?.endedAt);
    if (foalId && bornAt) {
      expectChronologicalOrder(bornAt, standingAt);
      expect(findById(horses, foalId)?.birthDate).toBe(getLocalDate(bornAt));
    }
  }
  for (const { id, twinOfId } of horses) if (twinOfId) expect(findById(horses, twinOfId)?.twinOfId).toBe(id);
}

function expectConsistentPlans({ planItems, coverings, healthRecords }: StableRows) {
  for (const { state, doneDate, healthRecordId, coveringId } of planItems) {
    if (state !== 'removed') expect(doneDate !== null).toBe(state === 'done');
    if (healthRecordId) expect(findById(healthRecords, healthRecordId)?.date).toBe(doneDate);
    if (coveringId && state === 'open')
      expect(['unknown', 'confirmed']).toContain(findById(coverings, coveringId)?.pregnancyState);
  }
  const templateItemKeys = planItems.flatMap(({ horseId, coveringId, templateKey }) =>
    templateKey ? `${coveringId ?? horseId}:${templateKey}` : [],
  );
  expect(templateItemKeys).toEqual([...new Set(templateItemKeys)]);
}

function expectConsistentDueStates({ healthRecords }: StableRows) {
  for (const records of groupItems(healthRecords, ({ horseId }) => horseId).values()) {
    const closedIds = findClosedRecordIds(records);
    for (const { id, nextDue, dueState } of records) {
      if (nextDue === null) expect(dueState).toBeNull();
      else expect([closedIds.has(id) ? 'closed' : 'open', 'dismissed']).toContain(dueState);
    }
  }
}

/** Checks the rules that span several rows, which no row schema can. */
export function expectInvariants(rows: StableRows) {
  expectConsistentCoverings(rows);
  expectConsistentBirths(rows);
  expectConsistentPlans(rows);
  expectConsistentDueStates(rows);
}
