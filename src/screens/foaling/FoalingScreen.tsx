import { type ReactElement, useEffect, useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FormContent } from '@/components/form/FormContent';
import { StackScreen } from '@/components/layout/Screen';
import { QueryScreen } from '@/components/states/QueryView';
import { useFoaling } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalingDetail } from '@/models/foaling/foaling';
import { hasTimers, isFoalingActive, listMilestones } from '@/models/foaling/milestones';
import { ReminderNotice } from '@/screens/calendar/ReminderNotice';
import type { RouteProps } from '@/screens/routes';
import { useServices } from '@/services/Services';
import { useCurrentMinute } from '@/services/useClock';
import { LARGE_TOUCH_SIZE } from '@/theme/tokens';

import { BirthSection } from './BirthSection';
import { CourseSection } from './CourseSection';
import { DiarySection } from './DiarySection';
import { FoalingActionBar } from './FoalingActionBar';
import { getFoalingTitle } from './foalingLabels';
import { FoalingMenu } from './FoalingMenu';
import { FoalingTimer } from './FoalingTimer';
import { MilestoneGrid } from './MilestoneGrid';

function FoalingView({ foaling }: { foaling: FoalingDetail }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { wakeLock } = useServices();
  const now = useCurrentMinute();
  const timerNow = hasTimers(foaling, now) && isFoalingActive(foaling, now) ? now : null;
  const isTimed = timerNow !== null;
  const [selectedPosition, setSelectedPosition] = useState(1);
  const birth = foaling.births.find(({ position }) => position === selectedPosition) ?? foaling.births[0];

  useEffect(() => (isTimed ? wakeLock.acquireLock(foaling.id) : undefined), [foaling.id, isTimed, wakeLock]);

  return (
    <StackScreen
      title={getFoalingTitle(localization, foaling, now)}
      backButtonSize={LARGE_TOUCH_SIZE}
      actions={<FoalingMenu foaling={foaling} />}
    >
      <FormContent>
        {foaling.births.length > 1 && (
          <SegmentedControl
            isLarge
            label={t('foaling:course.foalCounts.2')}
            options={foaling.births.map(({ position }) => ({
              value: position,
              label: t('foaling:birth.numbered', { position }),
            }))}
            value={selectedPosition}
            onChange={setSelectedPosition}
          />
        )}
        {birth && (
          <>
            <FoalingTimer startedAt={foaling.startedAt} bornAt={birth.bornAt} now={timerNow} />
            {birth.bornAt !== null && (
              <MilestoneGrid
                milestones={listMilestones(foaling).filter(({ birthId }) => birthId === null || birthId === birth.id)}
                now={timerNow}
              />
            )}
            {isTimed && <ReminderNotice />}
            <BirthSection foaling={foaling} birth={birth} />
          </>
        )}
        <DiarySection foaling={foaling} isTimed={isTimed} />
        <CourseSection foaling={foaling} />
      </FormContent>
      <FoalingActionBar foaling={foaling} selectedBirth={birth} now={timerNow} onSelectPosition={setSelectedPosition} />
    </StackScreen>
  );
}

export function FoalingScreen({ route }: RouteProps<'Foaling'>): ReactElement {
  return (
    <QueryScreen query={useFoaling(route.params.foalingId)}>
      {(foaling) => <FoalingView key={foaling.id} foaling={foaling} />}
    </QueryScreen>
  );
}
