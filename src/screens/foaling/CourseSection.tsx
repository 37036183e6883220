import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { FOAL_COUNTS, FOALING_COURSES, type FoalingWithBirths, listBirthTimes } from '@/models/foaling/foaling';

import { TimeRow } from './TimeRow';

export function CourseSection({ foaling }: { foaling: FoalingWithBirths }): ReactElement {
  const { id, births } = foaling;
  const { t } = useLocalization();
  const { updateFoaling, setFoalCount } = useFoalingCommands();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();

  async function changeFoalCount(foalCount: 1 | 2): Promise<void> {
    const isConfirmed =
      !births[1]?.bornAt ||
      (await requestConfirmation({
        title: t('foaling:course.removeTwinTitle'),
        message: t('foaling:course.removeTwinMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) await setFoalCount(id, foalCount);
  }

  return (
    <Section title={t('foaling:course.title')}>
      {!foaling.isFinished && (
        <SegmentedControl<1 | 2>
          isLarge
          label={t('foaling:course.foalCount')}
          options={createOptions(FOAL_COUNTS, (foalCount) => t(`foaling:course.foalCounts.${foalCount}`))}
          value={births.length > 1 ? 2 : 1}
          onChange={(foalCount) => runAction(() => changeFoalCount(foalCount))}
        />
      )}
      <SegmentedControl
        isLarge
        label={t('foaling:course.title')}
        options={createOptions(FOALING_COURSES, (course) => t(`foaling:course.options.${course}`))}
        value={foaling.course}
        onChange={(course) => runAction(() => updateFoaling(id, { course }))}
      />
      <ListCard>
        <TimeRow
          title={t('foaling:course.start')}
          value={foaling.startedAt}
          suggestedValue={foaling.startedAt}
          onChange={(startedAt) => updateFoaling(id, { startedAt })}
        />
        <TimeRow
          title={t('foaling:course.end')}
          value={foaling.endedAt}
          suggestedValue={listBirthTimes(foaling).at(-1) ?? foaling.startedAt}
          onChange={(endedAt) => updateFoaling(id, { endedAt })}
        />
      </ListCard>
      {foaling.isLive && <Notice icon="stethoscope" tone="neutral" message={t('foaling:vetAdvice')} />}
    </Section>
  );
}
