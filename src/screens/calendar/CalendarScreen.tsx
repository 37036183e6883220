import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { TabScreen } from '@/components/layout/Screen';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { TabRoutes } from '@/screens/routes';

import { MonthView } from './month/MonthView';
import { TodoView } from './TodoView';

const VIEWS = ['month', 'todo'] as const;

export function CalendarScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const { t, today } = useLocalization();
  const { view: selectedView = 'month', date: selectedDate = today, horseId: filterHorseId } = route.params ?? {};
  const viewTabs = VIEWS.map((view) => (
    <Chip
      key={view}
      role="tab"
      label={t(`calendar:views.${view}`)}
      isSelected={view === selectedView}
      onPress={() => navigation.setParams({ view })}
    />
  ));

  return (
    <TabScreen title={t('common:tabs.calendar')} actions={viewTabs}>
      {selectedView === 'todo' ? (
        <TodoView />
      ) : (
        <MonthView
          selectedDate={selectedDate}
          filterHorseId={filterHorseId}
          onSelectDate={(date) => navigation.setParams({ date: date === today ? undefined : date })}
          onFilterChange={(horseId) => navigation.setParams({ horseId })}
        />
      )}
    </TabScreen>
  );
}
