import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { usePlanItems } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Covering, isCoveringOpen } from '@/models/breeding/covering';

import { PlanSection } from './PlanSection';

export function PregnancyPlan({ covering }: { covering: Covering }): ReactElement {
  const { t } = useLocalization();
  const owner = { horseId: covering.mareId, coveringId: covering.id };
  const isOpen = isCoveringOpen(covering);
  return (
    <QueryView query={usePlanItems(owner)}>
      {(items) =>
        (items.length > 0 || covering.pregnancyState === 'confirmed') && (
          <PlanSection title={t('care:plan.pregnancyTitle')} items={items} owner={isOpen ? owner : null}>
            {covering.pregnancyState === 'unknown' && (
              <AppText variant="detail" color="secondaryText">
                {t('care:plan.afterConfirmation')}
              </AppText>
            )}
            {items.length === 0 && <EmptySection message={t('care:plan.empty')} />}
          </PlanSection>
        )
      }
    </QueryView>
  );
}
