import type { ReactElement } from 'react';

import type { TonedIcon } from '@/components/IconTile';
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

import { BadgeRow } from '../BadgeRow';
import { useOpenHorse } from '../useOpenHorse';
import { listDetailBadges } from './detailBadges';
import { COMPACT_BADGE_COUNT } from './HorseHeader';
import { ProfileTile, ProfileTileGrid } from './ProfileTile';

const PARENT_ICONS: Record<ParentRole, TonedIcon> = {
  sire: { icon: 'gender-male', tone: 'info' },
  dam: { icon: 'gender-female', tone: 'accent' },
};

/** The facts that the header leaves out. */
function DescriptionTiles({ horse }: { horse: HorseDetail }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact } = useTheme();
  if (!isCompact && !horse.birthDate && !horse.colour) return null;
  return (
    <ProfileTileGrid>
      {isCompact && (
        <>
          <ProfileTile
            icon="gender-male-female"
            label={t('horses:fields.sex')}
            value={formatSex(localization, horse)}
          />
          <ProfileTile icon="horse-variant" label={t('horses:fields.breed')} value={formatBreed(localization, horse)} />
        </>
      )}
      <ProfileTile
        icon="cake-variant-outline"
        label={t('horses:fields.birthDate')}
        value={formatBirthDate(localization, horse)}
      />
      <ProfileTile icon="palette-outline" label={t('horses:fields.colour')} value={formatColour(localization, horse)} />
    </ProfileTileGrid>
  );
}

function ParentTile({ horse, role }: { horse: HorseDetail; role: ParentRole }): ReactElement {
  const { t } = useLocalization();
  const openHorse = useOpenHorse();
  const parentId = horse[`${role}Id`];
  return (
    <ProfileTile
      {...PARENT_ICONS[role]}
      label={t(`horses:fields.${role}`)}
      value={horse[`${role}Name`]}
      onPress={parentId === null ? undefined : () => openHorse(parentId)}
    />
  );
}

function IdentificationSection({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const facts: Fact[] = [
    { icon: 'chip', label: t('horses:fields.microchip'), value: horse.microchip },
    { icon: 'certificate-outline', label: t('horses:fields.registrationNo'), value: horse.registrationNo },
    { icon: 'dna', label: t('horses:fields.dnaProfile'), value: horse.dnaProfile },
  ];
  return (
    <Section title={t('horses:groups.identification')}>
      {facts.some((fact) => fact.value) ? (
        <FactList facts={facts} />
      ) : (
        <EmptySection message={t('horses:profile.noIdentification')} />
      )}
    </Section>
  );
}

export function ProfileSection({ horse }: { horse: HorseDetail }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { isCompact } = useTheme();
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      {isCompact && <BadgeRow badges={listDetailBadges(localization, horse).slice(COMPACT_BADGE_COUNT)} />}
      {horse.archiveDate !== null && horse.archiveReason && (
        <Notice
          icon="archive-outline"
          tone="neutral"
          title={joinFacts(t(`horses:status.archived.${horse.archiveReason}`), formatDate(horse.archiveDate))}
          message={t('horses:archive.notice')}
        />
      )}
      <DescriptionTiles horse={horse} />
      {Boolean(horse.notes) && (
        <FactList facts={[{ icon: 'note-text-outline', label: t('common:fields.notes'), value: horse.notes }]} />
      )}
      <Section
        title={t('horses:groups.pedigree')}
        action={{
          label: t('pedigree:chart.open'),
          onPress: () => navigation.navigate('Pedigree', { horseId: horse.id }),
        }}
      >
        {horse.sireName === null && horse.damName === null ? (
          <EmptySection message={t('horses:profile.noParents')} />
        ) : (
          <ProfileTileGrid>
            <ParentTile horse={horse} role="sire" />
            <ParentTile horse={horse} role="dam" />
          </ProfileTileGrid>
        )}
      </Section>
      <IdentificationSection horse={horse} />
      <GeneticTestsSection horseId={horse.id} />
      <HorseBalanceSection horse={horse} />
    </ScrollContent>
  );
}
