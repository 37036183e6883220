import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useGeneticProfile } from '@/hooks/pedigree';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatCondition, formatGeneticStatus } from '@/i18n/pedigreeLabels';
import {
  GENETIC_CONDITIONS,
  type GeneticCondition,
  type GeneticProfile,
  type GeneticStatus,
  getInheritanceMode,
} from '@/models/pedigree/geneticTest';
import { useStackNavigation } from '@/screens/routes';
import type { Tone } from '@/theme/palette';

function getResultTone(condition: GeneticCondition, status: GeneticStatus): Tone {
  if (status === 'clear') return 'success';
  return status === 'oneCopy' && getInheritanceMode(condition) === 'recessive' ? 'warning' : 'error';
}

function GeneticResultList({ profile }: { profile: GeneticProfile }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const testedConditions = GENETIC_CONDITIONS.filter((condition) => profile[condition] !== 'untested');
  const untestedConditions = GENETIC_CONDITIONS.filter((condition) => profile[condition] === 'untested');
  if (testedConditions.length === 0) return <EmptySection message={t('pedigree:tests.empty')} />;
  return (
    <ListCard>
      {testedConditions.map((condition) => (
        <ListRow
          key={condition}
          title={formatCondition(condition)}
          subtitle={t(`pedigree:conditions.${condition}`)}
          trailing={
            <View>
              <Badge
                label={formatGeneticStatus(localization, condition, profile[condition])}
                tone={getResultTone(condition, profile[condition])}
              />
            </View>
          }
        />
      ))}
      {untestedConditions.length > 0 && (
        <ListRow
          title={t('pedigree:tests.untested')}
          subtitle={joinFacts(...untestedConditions.map(formatCondition))}
        />
      )}
    </ListCard>
  );
}

export function GeneticTestsSection({ horseId }: { horseId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const profileQuery = useGeneticProfile(horseId);
  const openEditor = (): void => navigation.navigate('GeneticTestsEditor', { horseId });
  return (
    <Section title={t('pedigree:tests.title')} action={{ label: t('pedigree:tests.edit'), onPress: openEditor }}>
      <QueryView query={profileQuery}>{(profile) => <GeneticResultList profile={profile} />}</QueryView>
    </Section>
  );
}
