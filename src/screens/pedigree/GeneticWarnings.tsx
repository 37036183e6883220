import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeFinding, formatFindingTitle } from '@/i18n/pedigreeLabels';
import { listWarnings } from '@/models/pedigree/geneticRisk';
import type { MatingPlan } from '@/models/pedigree/matingPlan';

import { RISK_TONES } from './riskTones';

export function GeneticWarnings({ plan }: { plan: MatingPlan }): ReactElement[] {
  const localization = useLocalization();
  return listWarnings(plan.risks).map((warning) => (
    <Notice
      key={warning.condition}
      icon="dna"
      tone={RISK_TONES[warning.kind]}
      title={formatFindingTitle(localization, warning)}
      message={describeFinding(localization, warning, plan)}
    />
  ));
}
