import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/controls/Chip';
import { FilterChip } from '@/components/controls/FilterChip';
import { createOptions } from '@/components/controls/option';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { SEXES } from '@/models/horses/horse';
import { hasHorseFilters, type HorseFilters, NO_HORSE_FILTERS, OWNERSHIPS } from '@/models/horses/horseList';

interface HorseFilterChipsProps {
  filters: HorseFilters;
  onChange: (filters: HorseFilters) => void;
  horseCount: number;
  hasArchive: boolean;
}

export function HorseFilterChips({ filters, onChange, horseCount, hasArchive }: HorseFilterChipsProps): ReactElement {
  const { t } = useLocalization();

  function renderToggle(filterName: 'onlyFoals' | 'onlyInFoal' | 'isArchived'): ReactElement {
    return (
      <Chip
        role="checkbox"
        label={t(`horses:filters.${filterName}`)}
        isSelected={filters[filterName]}
        onPress={() => onChange({ ...filters, [filterName]: !filters[filterName] })}
      />
    );
  }

  return (
    <ChipScroller>
      <Chip
        label={filters.isArchived ? t('common:filters.all') : t('horses:filters.all', { total: horseCount })}
        isSelected={!hasHorseFilters(filters)}
        onPress={() => onChange(NO_HORSE_FILTERS)}
      />
      <FilterChip
        label={t('horses:fields.sex')}
        options={createOptions(SEXES, (sex) => t(`horses:filters.sex.${sex}`))}
        value={filters.sex}
        onChange={(sex) => onChange({ ...filters, sex })}
      />
      {renderToggle('onlyFoals')}
      {renderToggle('onlyInFoal')}
      <FilterChip
        label={t('horses:filters.ownershipLabel')}
        options={createOptions(OWNERSHIPS, (ownership) => t(`horses:filters.ownership.${ownership}`))}
        value={filters.ownership}
        onChange={(ownership) => onChange({ ...filters, ownership })}
      />
      {(hasArchive || filters.isArchived) && renderToggle('isArchived')}
    </ChipScroller>
  );
}
