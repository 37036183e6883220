import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { SearchInput } from '@/components/controls/SearchInput';
import { TabScreen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useHorseList, useInterruptedHorseDraft } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { createHorseSearch, hasHorseFilters, matchesHorseFilters, NO_HORSE_FILTERS } from '@/models/horses/horseList';
import { TodayCard } from '@/screens/calendar/TodayCard';
import { ActiveFoalingBanners } from '@/screens/foaling/ActiveFoalingBanners';
import { useStackNavigation } from '@/screens/routes';
import { SPACING } from '@/theme/tokens';

import { HorseCardList } from '../HorseCardList';
import { EmptyStable } from './EmptyStable';
import { HorseFilterChips } from './HorseFilterChips';
import { HorsesMenu } from './HorsesMenu';

export function HorsesScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_HORSE_FILTERS);
  const listQuery = useHorseList(filters.isArchived);
  useInterruptedHorseDraft((draft) => navigation.navigate('HorseEditor', draft));

  const loadedHorses = listQuery.data?.horses;
  const searchHorses = useMemo(() => createHorseSearch(loadedHorses ?? []), [loadedHorses]);
  const searchQuery = useDeferredValue(searchText);
  const visibleHorses = useMemo(
    () => searchHorses(searchQuery).filter((horse) => matchesHorseFilters(horse, filters)),
    [filters, searchHorses, searchQuery],
  );

  function clearFilters(): void {
    setSearchText('');
    setFilters(NO_HORSE_FILTERS);
  }

  const noResults = (
    <EmptyState icon="magnify" title={t('horses:list.noResultsTitle')} message={t('horses:list.noResultsMessage')}>
      <Button variant="tonal" label={t('horses:list.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <TabScreen title={t('horses:list.title')} actions={<HorsesMenu />}>
      <QueryView query={listQuery}>
        {({ horses, hasArchive }) => {
          if (horses.length === 0 && !hasArchive && !filters.isArchived) return <EmptyStable />;
          const header = (
            <View style={styles.header}>
              <ActiveFoalingBanners />
              <SearchInput placeholder={t('horses:list.search')} value={searchText} onChange={setSearchText} />
              <HorseFilterChips
                filters={filters}
                onChange={setFilters}
                horseCount={horses.length}
                hasArchive={hasArchive}
              />
              {searchText === '' && !hasHorseFilters(filters) && <TodayCard />}
            </View>
          );
          return (
            <>
              <HorseCardList horses={visibleHorses} header={header} emptyState={noResults} />
              <FloatingAddButton label={t('horses:list.add')} onPress={() => navigation.navigate('HorseEditor', {})} />
            </>
          );
        }}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
