import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import type { Action } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useTodoList } from '@/hooks/calendar';
import { useActiveFoalings } from '@/hooks/foaling';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isTodoListEmpty, type TodoList } from '@/models/calendar/todoList';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

const MAX_MARE_COUNT = 3;

function formatSummary({ t }: Localization, todoList: TodoList): string {
  const dueCount = todoList.today.filter(({ kind }) => kind !== 'foalingWindow').length;
  const overdueCount = todoList.overdue.length;
  if (dueCount + overdueCount === 0) return t('calendar:todayCard.nothingDue');
  return joinFacts(
    dueCount > 0 && t('calendar:todayCard.due', { count: dueCount }),
    overdueCount > 0 && t('calendar:todayCard.overdue', { count: overdueCount }),
  );
}

function FoalingWindowLink({ label, onPress }: Action): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      {!isCompact && (
        <View style={styles.linkIcon}>
          <Icon name="weather-night" color="warning" />
        </View>
      )}
      <AppText variant="labelStrong" color="warning" style={styles.linkLabel}>
        {label}
      </AppText>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

/** Summarises the to-do list and links to the mares in their foaling window, furthest along first. */
export function TodayCard(): ReactElement | null {
  const localization = useLocalization();
  const { t, today } = localization;
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { data: todoList, isError } = useTodoList(today);
  // A mare that is foaling has her own banner.
  const foalingMareIds = new Set(useActiveFoalings().data?.map(({ mareId }) => mareId));

  function openTodoList(): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { view: 'todo' } });
  }

  if (isError)
    return (
      <Banner icon="alert-circle-outline" tone="error" title={t('calendar:todayCard.failed')} onPress={openTodoList} />
    );
  if (!todoList || isTodoListEmpty(todoList)) return null;

  const foalingWindows = todoList.today
    .filter((event) => event.kind === 'foalingWindow')
    .filter(({ horseId }) => !foalingMareIds.has(horseId));
  const hiddenMareCount = foalingWindows.length - MAX_MARE_COUNT;
  const upcomingCount = todoList.upcoming.length;
  return (
    <View style={[styles.card, foalingWindows.length > 0 && { backgroundColor: colors.tones.warning.background }]}>
      <Banner
        icon="weather-sunset-up"
        title={formatSummary(localization, todoList)}
        message={upcomingCount > 0 ? t('calendar:todayCard.upcoming', { count: upcomingCount }) : undefined}
        onPress={openTodoList}
      />
      {foalingWindows.slice(0, MAX_MARE_COUNT).map(({ horseId, horseName, isConfirmed }) => (
        <FoalingWindowLink
          key={horseId}
          label={joinFacts(
            t('calendar:todayCard.inWindow', { name: horseName }),
            !isConfirmed && t('calendar:events.unconfirmed'),
          )}
          onPress={() => navigation.navigate('Pregnancy', { mareId: horseId })}
        />
      ))}
      {hiddenMareCount > 0 && (
        <FoalingWindowLink
          label={t('calendar:todayCard.moreMares', { count: hiddenMareCount })}
          onPress={openTodoList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  link: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  linkIcon: { width: 28, alignItems: 'center' },
  linkLabel: { flex: 1 },
});
