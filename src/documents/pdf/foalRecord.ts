import { formatMinutes } from '@/i18n/durationLabels';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import type { FoalOverview } from '@/models/care/foalOverview';
import { VISIBLE_PLAN_STATES } from '@/models/care/planItem';
import { isOneOf } from '@/models/collections';
import { countMinutesBetween } from '@/models/dates';
import type { FoalingDetail } from '@/models/foaling/foaling';
import { listMilestones } from '@/models/foaling/milestones';
import type { PedigreeSlot } from '@/models/pedigree/pedigree';
import type { PrintJob } from '@/services/PdfPrinter';

import { type Field, omitEmptyFields } from '../content/fields';
import { describeAncestor } from '../content/horseFields';
import {
  DATE_COLUMN_PERCENT,
  type HorseRecordData,
  listScheduleColumns,
  renderHorseRecord,
  renderMeasurements,
  renderTreatments,
} from './horseRecord';
import { buildHtml, type Html } from './html';
import { renderFieldColumns, renderTableSection } from './tables';
import { renderWeightChart } from './weightChart';

interface FoalRecordData extends HorseRecordData {
  parents: PedigreeSlot[];
  overview: FoalOverview;
}

function listKnownSlots(slots: readonly PedigreeSlot[]): PedigreeSlot[] {
  return slots.filter(({ name }) => name !== null);
}

function renderParent(localization: Localization, { role, name, horse, parents }: PedigreeSlot): Html {
  const { t } = localization;
  const grandparents = listKnownSlots(parents).map((slot) => `${t(`horses:fields.${slot.role}`)}: ${slot.name}`);
  return buildHtml`
    <div class="parent">
      <p class="caption">${t(`horses:fields.${role}`)}</p>
      <p class="name">${name}</p>
      <p>${horse && describeAncestor(localization, horse)}</p>
      <p>${horse && horse.registrationNo}</p>
      <p class="caption">${joinFacts(...grandparents)}</p>
    </div>`;
}

function renderParents(localization: Localization, parents: readonly PedigreeSlot[]): Html | null {
  const cards = listKnownSlots(parents).map((slot) => renderParent(localization, slot));
  if (cards.length === 0) return null;
  return buildHtml`
    <section class="unbroken">
      <h2>${localization.t('documents:pedigree.generations.1')}</h2>
      <div class="columns">${cards}</div>
    </section>`;
}

function listFoalingFields(localization: Localization, foaling: FoalingDetail, foalId: string): Field[] {
  const { t, formatTime } = localization;
  const birth = foaling.births.find((candidate) => candidate.foalId === foalId);
  const milestoneFields = listMilestones(foaling).flatMap(({ birthId, kind, bornAt, occurredAt }) => {
    if (birthId !== birth?.id || occurredAt === null) return [];
    const duration = formatMinutes(localization, Math.max(0, countMinutesBetween(bornAt, occurredAt)));
    return { label: t(`foaling:milestones.${kind}`), value: t('foaling:milestone.after', { duration }) };
  });
  return [
    { label: t('foaling:birth.time'), value: birth?.bornAt ? formatTime(birth.bornAt) : null },
    { label: t('foaling:course.title'), value: t(`foaling:course.options.${foaling.course}`) },
    ...milestoneFields,
  ];
}

function renderBirth(localization: Localization, { horse, overview: { foaling, twin } }: FoalRecordData): Html | null {
  const { t } = localization;
  const fields = omitEmptyFields([
    ...(foaling ? listFoalingFields(localization, foaling, horse.id) : []),
    { label: t('care:foal.twin'), value: twin?.name ?? null },
  ]);
  if (fields.length === 0) return null;
  return buildHtml`<section class="unbroken"><h2>${t('care:foal.birth')}</h2>${renderFieldColumns(fields)}</section>`;
}

function renderPlan(localization: Localization, { planItems }: FoalOverview): Html | null {
  const { t, formatDate } = localization;
  return renderTableSection(t('documents:record.plan'), planItems, [
    ...listScheduleColumns(localization),
    {
      label: t('documents:record.status'),
      widthPercent: 28,
      renderCell: ({ state, doneDate }) =>
        joinFacts(
          isOneOf(VISIBLE_PLAN_STATES, state) && t(`documents:record.planStates.${state}`),
          doneDate && formatDate(doneDate),
        ),
    },
  ]);
}

function renderHandlingNotes({ t, formatDate }: Localization, { handlingNotes }: FoalOverview): Html | null {
  return renderTableSection(t('care:handling.title'), handlingNotes.toReversed(), [
    { label: t('common:fields.date'), widthPercent: DATE_COLUMN_PERCENT, renderCell: ({ date }) => formatDate(date) },
    { label: t('care:handling.text'), renderCell: ({ text }) => text },
  ]);
}

/** The record goes to buyers, so it has no prices, sale status or profile notes. Its tables are oldest first. */
export function renderFoalRecord(localization: Localization, data: FoalRecordData): PrintJob {
  // The parents have their own section.
  const horse = { ...data.horse, sireName: null, damName: null };
  return renderHorseRecord(localization, { ...data, horse }, localization.t('documents:titles.foalRecord'), [
    renderParents(localization, data.parents),
    renderBirth(localization, data),
    renderWeightChart(localization, data.overview),
    renderMeasurements(localization, data.measurements.toReversed()),
    renderTreatments(localization, data.treatments.toReversed()),
    renderPlan(localization, data.overview),
    renderHandlingNotes(localization, data.overview),
  ]);
}
