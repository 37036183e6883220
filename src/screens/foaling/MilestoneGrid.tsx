import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/Notice';
import { useDatePickers } from '@/components/overlays/DatePickerProvider';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useAction } from '@/components/overlays/useAction';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Instant } from '@/models/dates';
import { getNextMilestone, isMilestoneOpen, isMilestoneOverdue, type Milestone } from '@/models/foaling/milestones';
import { useServices } from '@/services/Services';

import { MILESTONE_ICONS, MilestoneButton } from './MilestoneButton';

/** `now` is null for a foaling without timers, where a tap asks for the time instead of recording the current one. */
export function MilestoneGrid({ milestones, now }: { milestones: Milestone[]; now: Instant | null }): ReactElement {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const showMenu = useShowMenu();
  const { pickDateTime } = useDatePickers();
  const { runAction } = useAction();
  const { updateMilestone } = useFoalingCommands();
  const nextMilestone = getNextMilestone(milestones);

  async function pickTime(milestone: Milestone): Promise<void> {
    const initialValue = milestone.occurredAt ?? now ?? milestone.bornAt;
    const occurredAt = await pickDateTime({ title: t(`foaling:milestones.${milestone.kind}`), initialValue });
    if (occurredAt) await updateMilestone(milestone, { occurredAt });
  }

  function showOptions(milestone: Milestone): void {
    const clearTime = (isDismissed: boolean): void =>
      runAction(() => updateMilestone(milestone, { occurredAt: null, isDismissed }));
    showMenu({
      title: t(`foaling:milestones.${milestone.kind}`),
      items: [
        {
          icon: 'clock-edit-outline',
          label: t('foaling:milestone.setTime'),
          onPress: () => runAction(() => pickTime(milestone)),
        },
        isMilestoneOpen(milestone) && {
          icon: 'bell-off-outline',
          label: t('foaling:milestone.dismiss'),
          onPress: () => clearTime(true),
        },
        milestone.occurredAt !== null && {
          icon: 'undo',
          label: t('foaling:milestone.clear'),
          isDestructive: true,
          onPress: () => clearTime(false),
        },
      ],
    });
  }

  async function handlePress(milestone: Milestone): Promise<void> {
    if (milestone.occurredAt) return showOptions(milestone);
    if (now === null) return pickTime(milestone);
    await updateMilestone(milestone, { occurredAt: now });
    haptics.playSuccess();
  }

  function chooseOpenMilestone(): void {
    showMenu({
      title: t('foaling:milestone.options'),
      items: milestones.filter(isMilestoneOpen).map((milestone) => ({
        icon: MILESTONE_ICONS[milestone.kind],
        label: t(`foaling:milestones.${milestone.kind}`),
        onPress: () => showOptions(milestone),
      })),
    });
  }

  return (
    <>
      <View style={styles.grid}>
        {milestones.map((milestone) => (
          <MilestoneButton
            key={milestone.kind}
            milestone={milestone}
            now={now}
            isNext={milestone === nextMilestone}
            onPress={() => runAction(() => handlePress(milestone))}
          />
        ))}
      </View>
      {/* Below the grid, so that the buttons do not move under the thumb when a deadline passes. */}
      {now !== null && milestones.some((milestone) => isMilestoneOverdue(milestone, now)) && (
        <Notice icon="alert-circle-outline" tone="error" message={t('foaling:milestone.overdueAdvice')} />
      )}
      {now !== null && nextMilestone && (
        <Button
          variant="outline"
          size="large"
          icon="clock-edit-outline"
          label={t('foaling:milestone.options')}
          onPress={chooseOpenMilestone}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
