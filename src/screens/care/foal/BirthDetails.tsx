import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { type Fact, FactList } from '@/components/lists/FactList';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { formatBirthDate } from '@/i18n/horseLabels';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalOverview } from '@/models/care/foalOverview';
import type { FoalingDetail } from '@/models/foaling/foaling';
import { listMilestones } from '@/models/foaling/milestones';
import type { Horse } from '@/models/horses/horse';
import { describeMilestone } from '@/screens/foaling/foalingLabels';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';
import { useStackNavigation } from '@/screens/routes';

function listMilestoneFacts(localization: Localization, foaling: FoalingDetail, birthId: string): Fact[] {
  return listMilestones(foaling)
    .filter((milestone) => milestone.birthId === birthId && milestone.occurredAt !== null)
    .map((milestone) => ({
      label: localization.t(`foaling:milestones.${milestone.kind}`),
      value: describeMilestone(localization, milestone, null),
    }));
}

export function BirthDetails({
  foal,
  overview: { foaling, twin },
}: {
  foal: Horse;
  overview: FoalOverview;
}): ReactElement {
  const localization = useLocalization();
  const { t, formatTime } = localization;
  const navigation = useStackNavigation();
  const openHorse = useOpenHorse();
  const birth = foaling?.births.find(({ foalId }) => foalId === foal.id);
  const facts: Fact[] = [
    {
      label: t('horses:fields.birthDate'),
      value: joinFacts(formatBirthDate(localization, foal), birth?.bornAt && formatTime(birth.bornAt)),
    },
  ];
  if (twin) {
    facts.push({
      label: t('care:foal.twin'),
      value: twin.name,
      onPress: () => openHorse(twin.id, 'foal'),
    });
  }
  if (foaling && birth) {
    facts.push(...listMilestoneFacts(localization, foaling, birth.id), {
      label: t('care:foal.foalingRecord'),
      value: joinFacts(foaling.mareName, t(`foaling:course.options.${foaling.course}`)),
      onPress: () => navigation.navigate('Foaling', { foalingId: foaling.id }),
    });
  }
  return (
    <Section title={t('care:foal.birth')}>
      {facts.some(({ value }) => value) ? (
        <FactList facts={facts} />
      ) : (
        <EmptySection message={t('care:foal.noBirthDetails')} />
      )}
    </Section>
  );
}
