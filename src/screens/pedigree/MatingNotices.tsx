import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useMatingPlan } from '@/hooks/pedigree';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeCompleteness, formatInbreeding } from '@/i18n/pedigreeLabels';

import { GeneticWarnings } from './GeneticWarnings';
import { getInbreedingTone } from './riskTones';
import { useOpenPlanner } from './useOpenPlanner';

/** The planner's result in brief, for the covering form. */
export function MatingNotices({ sireId, damId }: { sireId: string; damId: string }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const openPlanner = useOpenPlanner();
  const { data: plan, isError, isPlaceholderData, refetch } = useMatingPlan(sireId, damId);

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: (): void => void refetch() };
    return (
      <Notice icon="alert-circle-outline" tone="neutral" message={t('pedigree:planner.checkFailed')} action={action} />
    );
  }
  // Placeholder data is the result of the previously chosen pair.
  if (!plan || isPlaceholderData) return null;

  const { inbreeding } = plan.pedigree;
  return (
    <>
      <Notice
        icon="family-tree"
        tone={getInbreedingTone(inbreeding)}
        title={t('pedigree:inbreeding.foalResult', { result: formatInbreeding(localization, inbreeding) })}
        message={describeCompleteness(localization, inbreeding)}
        action={{
          label: plan.suggestions.length > 0 ? t('pedigree:links.review') : t('pedigree:planner.details'),
          onPress: () => openPlanner({ mareId: damId, stallionId: sireId }),
        }}
      />
      <GeneticWarnings plan={plan} />
    </>
  );
}
