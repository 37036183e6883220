import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { HorseAvatar } from '@/components/HorseAvatar';
import { IconTile } from '@/components/IconTile';
import { OptionRow } from '@/components/lists/OptionRow';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { SearchSheet } from '@/components/overlays/SearchSheet';
import { SheetMessage } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/states/QueryView';
import { useAllHorses } from '@/hooks/horses';
import { joinFacts } from '@/i18n/formatters';
import { formatBreed, formatSex } from '@/i18n/horseLabels';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseSummary } from '@/models/horses/horse';
import { createHorseSearch } from '@/models/horses/horseList';

/** Chooses and orders the offered horses. It receives all horses, sorted by name. */
export type CandidateSelector = (horses: readonly HorseSummary[]) => readonly HorseSummary[];

interface HorsePickerSheetProps {
  title: string;
  selectedId: string | null;
  selectCandidates: CandidateSelector;
  /** Offers the typed text itself, below the matching horses. */
  typedName?: { getLabel: (name: string) => string; onSelect: (name: string) => void };
  onSelect: (horse: HorseSummary) => void;
  onClose: () => void;
}

/** Names are not unique, so each row shows what tells two horses apart. */
function describeHorse(localization: Localization, horse: HorseSummary): string {
  return joinFacts(
    formatSex(localization, horse),
    formatBreed(localization, horse),
    horse.birthDate?.slice(0, 4),
    horse.isExternal && localization.t('horses:status.external'),
    horse.archiveReason && localization.t('horses:status.archived.other'),
  );
}

export function HorsePickerSheet(props: HorsePickerSheetProps): ReactElement {
  const { title, selectedId, selectCandidates, typedName, onSelect, onClose } = props;
  const localization = useLocalization();
  const { t } = localization;
  const horsesQuery = useAllHorses();
  const searchHorses = useMemo(
    () => createHorseSearch(selectCandidates(horsesQuery.data ?? [])),
    [horsesQuery.data, selectCandidates],
  );

  function renderTypedName(name: string): ReactElement | null {
    if (!typedName || name === '') return null;
    return (
      <OptionRow
        label={typedName.getLabel(name)}
        leading={<IconTile icon="plus" tone="success" />}
        onPress={() => {
          onClose();
          typedName.onSelect(name);
        }}
      />
    );
  }

  function renderHorse({ item: horse }: { item: HorseSummary }): ReactElement {
    return (
      <OptionRow
        label={horse.name}
        detail={describeHorse(localization, horse)}
        leading={<HorseAvatar horse={horse} size={40} />}
        isSelected={horse.id === selectedId}
        onPress={() => {
          onClose();
          onSelect(horse);
        }}
      />
    );
  }

  return (
    <SearchSheet
      title={title}
      placeholder={typedName ? t('horses:picker.searchOrType') : t('horses:list.search')}
      onClose={onClose}
    >
      {(query) => (
        <QueryView query={horsesQuery}>
          {() => (
            <FlashList
              {...FLASH_LIST_PROPS}
              contentContainerStyle={undefined}
              data={searchHorses(query)}
              keyExtractor={(horse) => horse.id}
              renderItem={renderHorse}
              ListFooterComponent={renderTypedName(query)}
              ListEmptyComponent={
                <SheetMessage
                  message={typedName && query === '' ? t('horses:picker.typeName') : t('horses:picker.noMatch')}
                />
              }
            />
          )}
        </QueryView>
      )}
    </SearchSheet>
  );
}
