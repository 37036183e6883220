import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import type { IconName } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeFinding, formatCondition, formatFindingTitle } from '@/i18n/pedigreeLabels';
import { listFindings } from '@/models/pedigree/geneticRisk';
import type { MatingPlan } from '@/models/pedigree/matingPlan';
import { useStackNavigation } from '@/screens/routes';

import { RISK_TONES } from './riskTones';

/** Accounts for every condition: one row per finding, then those that are ruled out and those that are unknown. */
export function GeneticRiskSection({ plan }: { plan: MatingPlan }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();

  function renderSummary(kind: 'unaffected' | 'unknown', icon: IconName): ReactElement | null {
    const names = plan.risks.filter((risk) => risk.kind === kind).map(({ condition }) => formatCondition(condition));
    if (names.length === 0) return null;
    return (
      <ListRow
        tile={{ icon, tone: RISK_TONES[kind] }}
        title={joinFacts(...names)}
        subtitle={t(`pedigree:risks.chances.${kind}`)}
      />
    );
  }

  return (
    <Section title={t('pedigree:risks.title')}>
      <ListCard>
        {listFindings(plan.risks).map((finding) => (
          <ListRow
            key={finding.condition}
            tile={{ icon: 'dna', tone: RISK_TONES[finding.kind] }}
            title={formatFindingTitle(localization, finding)}
            subtitle={describeFinding(localization, finding, plan)}
          />
        ))}
        {renderSummary('unaffected', 'check')}
        {renderSummary('unknown', 'help')}
      </ListCard>
      <Row>
        {[plan.sire, plan.dam].map(({ id, name }) => (
          <Button
            key={id}
            isExpanded
            variant="outline"
            size="small"
            icon="pencil-outline"
            label={t('pedigree:risks.editTests', { name })}
            onPress={() => navigation.navigate('GeneticTestsEditor', { horseId: id })}
          />
        ))}
      </Row>
    </Section>
  );
}
