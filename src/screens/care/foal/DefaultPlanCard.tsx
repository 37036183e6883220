import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { useAction } from '@/components/overlays/useAction';
import { useCareCommands } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

/** The plan counts from the full birth date, so without `hasBirthDate` the button opens the horse editor. */
export function DefaultPlanCard({ foalId, hasBirthDate }: { foalId: string; hasBirthDate: boolean }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { runAction, isRunning } = useAction();
  const { startFoalPlan } = useCareCommands();
  return (
    <Card>
      <AppText variant="detail" color="secondaryText">
        {t('care:plan.startMessage')}
      </AppText>
      {hasBirthDate ? (
        <Button
          size="small"
          icon="calendar-check-outline"
          label={t('care:plan.start')}
          isBusy={isRunning}
          onPress={() => runAction(() => startFoalPlan(foalId))}
        />
      ) : (
        <Button
          size="small"
          icon="pencil-outline"
          label={t('care:plan.addBirthDate')}
          onPress={() => navigation.navigate('HorseEditor', { horseId: foalId })}
        />
      )}
    </Card>
  );
}
