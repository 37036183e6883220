import type { ReactElement } from 'react';

import { type Action, Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { TabScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useWaitingList } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

import { SortableWaitingList } from './SortableWaitingList';

export function WaitingListScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const addAction: Action = {
    label: t('sales:waitingList.add'),
    onPress: () => navigation.navigate('WaitingEntryEditor', {}),
  };
  return (
    <TabScreen
      title={t('sales:waitingList.title')}
      actions={
        <Chip icon="file-sign" label={t('sales:list.title')} onPress={() => navigation.navigate('ContractList')} />
      }
    >
      <QueryView query={useWaitingList()}>
        {(entries) =>
          entries.length === 0 ? (
            <ScrollContent>
              <EmptyState
                icon="account-clock-outline"
                title={t('sales:waitingList.emptyTitle')}
                message={t('sales:waitingList.emptyMessage')}
              >
                <Button icon="plus" {...addAction} />
              </EmptyState>
            </ScrollContent>
          ) : (
            <>
              <SortableWaitingList entries={entries} />
              <FloatingAddButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
