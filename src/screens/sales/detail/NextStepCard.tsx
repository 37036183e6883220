import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type ContractDetail, getContractStatus, listSaleSteps, type SaleStep } from '@/models/sales/sale';
import { useStackNavigation } from '@/screens/routes';

import { useSaleActions } from '../useSaleActions';

export function NextStepCard({ contract }: { contract: ContractDetail }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { changeFoalStatus } = useSaleActions();
  const [nextStep, laterStep] = listSaleSteps(contract);

  function startStep(step: SaleStep): void {
    // A double tap would push the purchase contract twice.
    if (!navigation.isFocused()) return;
    switch (step.kind) {
      case 'writePurchase':
        return navigation.navigate('ContractEditor', { horseId: step.horseId });
      case 'markSold':
        return changeFoalStatus(step.horseId, 'sold');
      case 'openPurchase':
        return navigation.push('ContractDetail', { contractId: step.contractId });
      default:
        return navigation.navigate('TransactionEditor', { suggestion: step.suggestion });
    }
  }

  if (!nextStep) {
    if (getContractStatus(contract) !== 'paid') return null;
    return (
      <Notice
        icon="check-circle-outline"
        tone="success"
        title={t('sales:detail.completeTitle')}
        message={t('sales:detail.completeMessage')}
      />
    );
  }
  return (
    <Card isRaised>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {t('sales:detail.nextStep')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t(`sales:stepHints.${nextStep.kind}`)}
        </AppText>
      </Column>
      <Column gap="xs">
        <Button label={t(`sales:steps.${nextStep.kind}`)} onPress={() => startStep(nextStep)} />
        {laterStep && (
          <Button
            variant="text"
            size="small"
            label={t(`sales:steps.${laterStep.kind}`)}
            onPress={() => startStep(laterStep)}
          />
        )}
      </Column>
    </Card>
  );
}
