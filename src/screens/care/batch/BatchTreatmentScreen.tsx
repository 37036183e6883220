import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Chip, ChipScroller } from '@/components/controls/Chip';
import { SearchInput } from '@/components/controls/SearchInput';
import { BottomBar } from '@/components/layout/BottomBar';
import { StackScreen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { RecordList } from '@/components/lists/RecordList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useHorseList } from '@/hooks/horses';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { HORSE_GROUP_FILTERS, HORSE_GROUPS, type HorseGroup } from '@/models/care/horseGroups';
import { isOneOf } from '@/models/collections';
import { SEXES } from '@/models/horses/horse';
import { createHorseSearch, type HorseListItem, matchesHorseFilters, OWNERSHIPS } from '@/models/horses/horseList';
import { useStackNavigation } from '@/screens/routes';
import { SPACING } from '@/theme/tokens';

import { Checkbox } from '../Checkbox';
import { EmptyHistory } from '../HistoryList';
import { HorseCheckbox } from './HorseCheckbox';

function formatGroup({ t }: Localization, group: HorseGroup): string {
  if (isOneOf(SEXES, group)) return t(`horses:filters.sex.${group}`);
  return isOneOf(OWNERSHIPS, group) ? t(`horses:filters.ownership.${group}`) : t(`horses:filters.${group}`);
}

function HorseSelection({ horses }: { horses: readonly HorseListItem[] }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<HorseGroup>('own');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const searchHorses = useMemo(() => createHorseSearch(horses), [horses]);
  const visibleHorses = searchHorses(searchText).filter((horse) =>
    matchesHorseFilters(horse, HORSE_GROUP_FILTERS[group]),
  );
  const isSelected = ({ id }: HorseListItem): boolean => selectedIds.has(id);
  const areAllSelected = visibleHorses.every(isSelected);
  const isPartlySelected = !areAllSelected && visibleHorses.some(isSelected);

  /** Selects `toggledHorses`, or deselects them if all are selected. */
  function toggleHorses(toggledHorses: readonly HorseListItem[]): void {
    const ids = toggledHorses.map(({ id }) => id);
    const otherIds = [...selectedIds].filter((id) => !ids.includes(id));
    setSelectedIds(new Set(toggledHorses.every(isSelected) ? otherIds : [...otherIds, ...ids]));
  }

  const header = (
    <Column gap="sm">
      <SearchInput placeholder={t('horses:list.search')} value={searchText} onChange={setSearchText} />
      <ChipScroller>
        {HORSE_GROUPS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatGroup(localization, option)}
            isSelected={option === group}
            onPress={() => setGroup(option)}
          />
        ))}
      </ChipScroller>
      {visibleHorses.length > 0 && (
        <View style={styles.selectAll}>
          <Checkbox
            label={t('care:batch.selectAll')}
            isChecked={isPartlySelected ? 'mixed' : areAllSelected}
            onPress={() => toggleHorses(visibleHorses)}
          >
            <View style={styles.selectAllTexts}>
              <AppText variant="bodyStrong">{t('care:batch.selectAll')}</AppText>
              <AppText variant="detail" color="secondaryText">
                {t('care:batch.horseCount', { count: visibleHorses.length })}
              </AppText>
            </View>
          </Checkbox>
        </View>
      )}
    </Column>
  );

  return (
    <>
      <RecordList
        items={visibleHorses}
        header={header}
        emptyState={
          <EmptyState icon="magnify" title={t('horses:list.noResultsTitle')} message={t('care:batch.noMatches')} />
        }
        renderRow={(horse) => (
          <HorseCheckbox horse={horse} isChecked={isSelected(horse)} onPress={() => toggleHorses([horse])} />
        )}
      />
      <BottomBar>
        <Button
          isExpanded
          isDisabled={selectedIds.size === 0}
          label={
            selectedIds.size === 0
              ? t('care:batch.chooseHorses')
              : t('care:batch.continue', { count: selectedIds.size })
          }
          onPress={() =>
            navigation.navigate('BatchTreatmentEditor', {
              horses: horses.filter(isSelected).map(({ id, name }) => ({ id, name })),
            })
          }
        />
      </BottomBar>
    </>
  );
}

export function BatchTreatmentScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const emptyStable = (
    <EmptyHistory
      icon="needle"
      title={t('care:batch.emptyTitle')}
      message={t('care:batch.emptyMessage')}
      addAction={{ label: t('horses:list.add'), onPress: () => navigation.replace('HorseEditor', {}) }}
    />
  );
  return (
    <StackScreen title={t('care:batch.title')}>
      <QueryView query={useHorseList()}>
        {({ horses }) => (horses.length === 0 ? emptyStable : <HorseSelection horses={horses} />)}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The extra point is the border of the card below, whose checkboxes line up with this one.
  selectAll: { paddingHorizontal: SPACING.lg + 1 },
  selectAllTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
