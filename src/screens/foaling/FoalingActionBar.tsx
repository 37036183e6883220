import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { useAction } from '@/components/overlays/useAction';
import { useContactOpener } from '@/components/overlays/useContactOpener';
import { useFoalingCommands } from '@/hooks/foaling';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Instant } from '@/models/dates';
import type { Birth, FoalingWithBirths } from '@/models/foaling/foaling';
import { useServices } from '@/services/Services';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE } from '@/theme/tokens';

import { FinishFoalingButton } from './FinishFoalingButton';

function CallVetButton({ phoneNumber, isOnlyButton }: { phoneNumber: string; isOnlyButton: boolean }): ReactElement {
  const { t } = useLocalization();
  const { isCompact } = useTheme();
  const { callPhone } = useContactOpener();
  const action = { label: t('foaling:callVet'), onPress: (): void => callPhone(phoneNumber) };
  if (isCompact && !isOnlyButton) return <IconButton isTonal icon="phone" size={LARGE_TOUCH_SIZE} {...action} />;
  return <Button isExpanded={isOnlyButton} size="large" variant="tonal" icon="phone" {...action} />;
}

function RecordBirthButton({ birthId, now }: { birthId: string; now: Instant }): ReactElement {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const { updateBirth } = useFoalingCommands();
  const { runAction } = useAction();

  async function recordBirth(): Promise<void> {
    await updateBirth(birthId, { bornAt: now });
    haptics.playSuccess();
  }

  return <Button size="large" label={t('foaling:birth.record')} onPress={() => runAction(recordBirth)} />;
}

interface FoalingActionBarProps {
  foaling: FoalingWithBirths;
  selectedBirth: Birth | undefined;
  /** Null for a foaling without timers. */
  now: Instant | null;
  onSelectPosition: (position: number) => void;
}

/** The next step, within reach of the thumb: record the selected birth, and after that finish the foaling. */
export function FoalingActionBar(props: FoalingActionBarProps): ReactElement | null {
  const { foaling, selectedBirth, now, onSelectPosition } = props;
  const { vetPhone } = useSettings();
  const canCallVet = now !== null && vetPhone !== null;
  if (foaling.isFinished && !canCallVet) return null;
  return (
    <BottomBar>
      {canCallVet && <CallVetButton phoneNumber={vetPhone} isOnlyButton={foaling.isFinished} />}
      {!foaling.isFinished && (
        <View style={styles.mainButton}>
          {now !== null && selectedBirth?.bornAt === null ? (
            <RecordBirthButton birthId={selectedBirth.id} now={now} />
          ) : (
            <FinishFoalingButton foaling={foaling} onIncompleteBirth={onSelectPosition} />
          )}
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The label wraps inside the button, which moves to a line of its own only below this width.
  mainButton: { flexGrow: 1, flexBasis: 150 },
});
