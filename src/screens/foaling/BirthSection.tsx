import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useAction } from '@/components/overlays/useAction';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Birth, BIRTH_OUTCOMES, type FoalingWithBirths, NEWBORN_SEXES } from '@/models/foaling/foaling';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';

import { TimeRow } from './TimeRow';

export function BirthSection({ foaling, birth }: { foaling: FoalingWithBirths; birth: Birth }): ReactElement {
  const { id, foalId, position } = birth;
  const { t } = useLocalization();
  const openHorse = useOpenHorse();
  const { updateBirth } = useFoalingCommands();
  const { runAction } = useAction();
  return (
    <Section title={foaling.births.length > 1 ? t('foaling:birth.numbered', { position }) : t('foaling:birth.title')}>
      {!foaling.isFinished && birth.bornAt !== null && (
        <>
          <SegmentedControl
            isLarge
            label={t('horses:fields.sex')}
            options={createOptions(NEWBORN_SEXES, (sex) => t(`horses:foalSex.${sex}`))}
            value={birth.sex}
            onChange={(sex) => runAction(() => updateBirth(id, { sex }))}
          />
          <SegmentedControl
            isLarge
            label={t('foaling:birth.outcome')}
            options={createOptions(BIRTH_OUTCOMES, (outcome) => t(`foaling:birth.outcomes.${outcome}`))}
            value={birth.outcome}
            onChange={(outcome) => runAction(() => updateBirth(id, { outcome }))}
          />
        </>
      )}
      <ListCard>
        {foaling.isFinished && (
          <ListRow
            tile={{ icon: 'horse-variant', tone: birth.outcome === 'live' ? 'success' : 'neutral' }}
            title={birth.foalName ?? t(`foaling:birth.outcomes.${birth.outcome}`)}
            subtitle={foalId ? t('foaling:birth.openProfile') : birth.sex && t(`horses:foalSex.${birth.sex}`)}
            onPress={foalId ? () => openHorse(foalId) : undefined}
          />
        )}
        <TimeRow
          title={t('foaling:birth.time')}
          value={birth.bornAt}
          suggestedValue={foaling.startedAt}
          onChange={(bornAt) => updateBirth(id, { bornAt })}
        />
      </ListCard>
    </Section>
  );
}
