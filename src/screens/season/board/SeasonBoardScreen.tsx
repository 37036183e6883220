import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { YearChip } from '@/components/controls/YearChip';
import { BottomBar } from '@/components/layout/BottomBar';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useSeasonSummary } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import type { SeasonSummary } from '@/models/season/seasonSummary';
import { findNextMare } from '@/models/season/vetRound';
import { useStackNavigation } from '@/screens/routes';

import { BoardList } from './BoardList';

function EmptyBoard({ year }: { year: number }): ReactElement {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      {year === getYear(today) ? (
        <EmptyState title={t('season:board.emptyTitle')} message={t('season:board.emptyMessage')}>
          <Button
            icon="plus"
            label={t('season:board.addMare')}
            onPress={() => navigation.navigate('HorseEditor', { values: { sex: 'mare' } })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="calendar-search"
          title={t('season:board.noRecordsTitle', { year })}
          message={t('season:board.noRecordsMessage')}
        />
      )}
    </ScrollContent>
  );
}

function Board({ summary }: { summary: SeasonSummary }): ReactElement {
  const { year, entries } = summary;
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  if (entries.length === 0) return <EmptyBoard year={year} />;

  const firstMare = year === getYear(today) ? findNextMare(entries, today) : null;
  return (
    <>
      <BoardList key={year} summary={summary} />
      {firstMare && (
        <BottomBar>
          <Button
            isExpanded
            icon="stethoscope"
            label={t('season:board.startRound')}
            onPress={() => navigation.navigate('MareExamEditor', { mareId: firstMare.id })}
          />
        </BottomBar>
      )}
    </>
  );
}

export function SeasonBoardScreen(): ReactElement {
  const { t, today } = useLocalization();
  const [year, setYear] = useState(getYear(today));
  const summaryQuery = useSeasonSummary(year);
  const years = summaryQuery.data?.years;
  return (
    <StackScreen
      title={t('season:board.title')}
      actions={years && <YearChip label={t('season:board.year')} years={years} value={year} onChange={setYear} />}
    >
      <QueryView query={summaryQuery}>{(summary) => <Board summary={summary} />}</QueryView>
    </StackScreen>
  );
}
