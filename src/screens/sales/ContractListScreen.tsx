import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { SearchInput } from '@/components/controls/SearchInput';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RecordList } from '@/components/lists/RecordList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useContracts } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ContractWithPayments } from '@/models/sales/sale';
import { createSearch } from '@/models/searchText';
import { useStackNavigation } from '@/screens/routes';
import { SPACING } from '@/theme/tokens';

import { ContractRow } from './ContractRow';

function ContractList({ contracts }: { contracts: ContractWithPayments[] }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const searchContracts = useMemo(
    () => createSearch(contracts, ({ horseName, buyerName }) => [horseName, buyerName]),
    [contracts],
  );
  const addAction: Action = { label: t('sales:list.add'), onPress: () => navigation.navigate('ContractEditor', {}) };

  if (contracts.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="file-sign" title={t('sales:list.emptyTitle')} message={t('sales:list.emptyMessage')}>
          <Button icon="plus" {...addAction} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <RecordList
        items={searchContracts(searchText)}
        renderRow={(contract) => <ContractRow showsHorse contract={contract} />}
        header={
          <View style={styles.search}>
            <SearchInput placeholder={t('sales:list.search')} value={searchText} onChange={setSearchText} />
          </View>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('sales:list.noResultsTitle')}
            message={t('sales:list.noResultsMessage')}
          />
        }
      />
      <FloatingAddButton {...addAction} />
    </>
  );
}

export function ContractListScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('sales:list.title')}>
      <QueryView query={useContracts()}>{(contracts) => <ContractList contracts={contracts} />}</QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.md },
});
