import type { Localization } from '@/i18n/localization';
import { describeSharedAncestor } from '@/i18n/pedigreeLabels';
import type { PedigreeSlot, SharedAncestor } from '@/models/pedigree/pedigree';

import { describeAncestor } from '../content/horseFields';
import { buildHtml, type Html } from './html';

const GENERATIONS = [1, 2, 3, 4] as const;
const MAX_SHORT_NAME_LENGTH = 28;
const MAX_LISTED_ANCESTOR_COUNT = 6;

/** Marks a shared ancestor on a print without colour. */
const SHARED_MARK = '★';

/** A long name gets a smaller font size. */
export function renderName(name: string, isShared = false): Html {
  const text = isShared ? `${SHARED_MARK}\u00a0${name}` : name;
  return buildHtml`<p class="name ${name.length > MAX_SHORT_NAME_LENGTH && 'long'}">${text}</p>`;
}

function renderSlot(localization: Localization, slot: PedigreeSlot, generation: number): Html {
  const { role, name, horse, isShared } = slot;
  if (name === null) return buildHtml`<div class="ancestor generation-${generation} unknown"></div>`;
  return buildHtml`
    <div class="ancestor generation-${generation} ${isShared ? 'shared' : role}">
      ${generation === 1 && buildHtml`<p class="caption">${localization.t(`horses:fields.${role}`)}</p>`}
      ${renderName(name, isShared)}
      ${horse && buildHtml`<p class="caption">${describeAncestor(localization, horse)}</p>`}
      ${horse && buildHtml`<p class="caption registration">${horse.registrationNo}</p>`}
    </div>`;
}

function listGenerationSlots(slots: PedigreeSlot[], generation: number): PedigreeSlot[] {
  return generation === 1 ? slots : slots.flatMap(({ parents }) => listGenerationSlots(parents, generation - 1));
}

export function renderTree(localization: Localization, tree: PedigreeSlot[]): Html {
  const columns = GENERATIONS.map(
    (generation) => buildHtml`
      <p class="caption">${localization.t(`documents:pedigree.generations.${generation}`)}</p>
      ${listGenerationSlots(tree, generation).map((slot) => renderSlot(localization, slot, generation))}`,
  );
  return buildHtml`<div class="tree">${columns}</div>`;
}

export function renderSharedAncestors(localization: Localization, ancestors: SharedAncestor[]): Html | null {
  if (ancestors.length === 0) return null;
  const { t } = localization;
  const unlistedCount = ancestors.length - MAX_LISTED_ANCESTOR_COUNT;
  const entries = ancestors
    .slice(0, MAX_LISTED_ANCESTOR_COUNT)
    .map(
      (ancestor) => buildHtml`<p><b>${ancestor.horse.name}</b> ${describeSharedAncestor(localization, ancestor)}</p>`,
    );
  return buildHtml`
    <section>
      <p class="shared-title">${SHARED_MARK} ${t('pedigree:chart.shared')}</p>
      <div class="shared-list">${entries}</div>
      <p class="caption">${unlistedCount > 0 && t('documents:pedigree.moreAncestors', { count: unlistedCount })}</p>
    </section>`;
}
