import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { useFormatFacts } from '@/components/lists/useFormatFacts';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import type { ContractType } from '@/models/sales/contract';
import {
  calculateBalance,
  type ContractStatus,
  type ContractWithPayments,
  getContractStatus,
} from '@/models/sales/sale';
import { useStackNavigation } from '@/screens/routes';
import type { Tone } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';

const TYPE_ICONS: Record<ContractType, IconName> = { reservation: 'bookmark-outline', purchase: 'file-sign' };
const STATUS_TONES: Record<ContractStatus, Tone> = {
  cancelled: 'error',
  continued: 'neutral',
  open: 'info',
  paid: 'success',
};

export function ContractStatusBadge({ contract }: { contract: ContractWithPayments }): ReactElement {
  const localization = useLocalization();
  const status = getContractStatus(contract);
  const amount = formatMoney(localization, calculateBalance(contract), contract.currency);
  return (
    <View style={styles.badge}>
      <Badge tone={STATUS_TONES[status]} label={localization.t(`sales:status.${status}`, { amount })} />
    </View>
  );
}

interface ContractRowProps {
  contract: ContractWithPayments;
  /** For a list that holds the contracts of several horses. */
  showsHorse?: boolean;
}

/** A row of a `ListCard` or `RecordList` that opens the contract. */
export function ContractRow({ contract, showsHorse = false }: ContractRowProps): ReactElement {
  const { id: contractId, type } = contract;
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const formatFacts = useFormatFacts();
  return (
    <ListRow
      tile={{ icon: TYPE_ICONS[type], tone: STATUS_TONES[getContractStatus(contract)] }}
      title={showsHorse ? formatFacts(contract.horseName, t(`sales:types.${type}`)) : t(`sales:titles.${type}`)}
      subtitle={formatFacts(contract.buyerName, formatDate(contract.signedDate))}
      onPress={() => navigation.navigate('ContractDetail', { contractId })}
    >
      <ContractStatusBadge contract={contract} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});
