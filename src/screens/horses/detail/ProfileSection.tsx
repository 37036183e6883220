import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { type Fact, FactList } from '@/components/lists/FactList';
import { Notice } from '@/components/Notice';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { formatBirthDate, formatBreed, formatColour, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ParentRole } from '@/models/horses/horse';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { HorseBalanceSection } from '@/screens/finances/HorseBalanceSection';
import { GeneticTestsSection } from '@/screens/pedigree/GeneticTestsSection';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';

import { HorseBadges } from './HorseBadges';

function FactsOrHint({ facts, hint }: { facts: Fact[]; hint: string }): ReactElement {
  return facts.some((fact) => fact.value) ? <FactList facts={facts} /> : <EmptySection message={hint} />;
}

export function ProfileSection({ horse }: { horse: HorseDetail }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { isCompact } = useTheme();
  const navigation = useStackNavigation();

  function getParentFact(role: ParentRole): Fact {
    const parentId = horse[`${role}Id`];
    const onPress = parentId === null ? undefined : (): void => navigation.push('HorseDetail', { horseId: parentId });
    return { label: t(`horses:fields.${role}`), value: horse[`${role}Name`], onPress };
  }

  return (
    <ScrollContent>
      {isCompact && <HorseBadges horse={horse} />}
      {horse.archiveDate !== null && horse.archiveReason && (
        <Notice
          icon="archive-outline"
          tone="neutral"
          title={joinFacts(t(`horses:status.archived.${horse.archiveReason}`), formatDate(horse.archiveDate))}
          message={t('horses:archive.notice')}
        />
      )}
      <FactList
        facts={[
          { label: t('horses:fields.sex'), value: formatSex(localization, horse) },
          { label: t('horses:fields.breed'), value: formatBreed(localization, horse) },
          { label: t('horses:fields.colour'), value: formatColour(localization, horse) },
          { label: t('horses:fields.birthDate'), value: formatBirthDate(localization, horse) },
          { label: t('common:fields.notes'), value: horse.notes },
        ]}
      />
      <Section
        title={t('horses:groups.pedigree')}
        action={{ label: t('pedigree:chart.open'), onPress: () => navigation.push('Pedigree', { horseId: horse.id }) }}
      >
        <FactsOrHint facts={[getParentFact('sire'), getParentFact('dam')]} hint={t('horses:profile.noParents')} />
      </Section>
      <Section title={t('horses:groups.identification')}>
        <FactsOrHint
          hint={t('horses:profile.noIdentification')}
          facts={[
            { label: t('horses:fields.microchip'), value: horse.microchip },
            { label: t('horses:fields.registrationNo'), value: horse.registrationNo },
            { label: t('horses:fields.dnaProfile'), value: horse.dnaProfile },
          ]}
        />
      </Section>
      <GeneticTestsSection horseId={horse.id} />
      <HorseBalanceSection horse={horse} />
    </ScrollContent>
  );
}
