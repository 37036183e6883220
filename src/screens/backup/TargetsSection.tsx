import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type Action, Button } from '@/components/controls/Button';
import type { TonedIcon } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupOverview, TargetState } from '@/models/backup/backupStatus';
import { SPACING } from '@/theme/tokens';

import { TARGET_ICONS } from './backupLabels';
import type { SaveActions } from './useSaveActions';

interface TargetRowProps extends TonedIcon {
  title: string;
  state: TargetState;
  /** What the user has to do before this target can take backups. */
  hint: string | false;
  action?: Action;
}

interface TargetsSectionProps {
  overview: BackupOverview;
  actions: SaveActions;
}

function TargetRow({ icon, tone, title, state, hint, action }: TargetRowProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { lastBackupAt, failure } = state;
  return (
    <ListRow
      tile={{ icon, tone: failure ? 'error' : tone }}
      title={title}
      subtitle={
        lastBackupAt
          ? t('backup:targets.lastSuccess', { date: formatDateTime(lastBackupAt) })
          : t('backup:targets.neverSaved')
      }
    >
      {failure && (
        <AppText variant="label" color="error">
          {t('backup:targets.lastFailure', { date: formatDateTime(failure.failedAt) })}
        </AppText>
      )}
      {hint !== false && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="tonal" size="small" {...action} />
        </View>
      )}
    </ListRow>
  );
}

function ExternalTargetRow({ overview, actions }: TargetsSectionProps): ReactElement {
  const { t } = useLocalization();
  const { kind, status, directoryName } = overview.externalLocation;
  const { external: state, isIcloudEnabled } = overview.state;
  const newestEntry = overview.entries.find(({ target }) => target === 'external');
  const hasFailed = state.failure !== null || newestEntry?.uploadProblem === 'failed';
  const hints = {
    notChosen: t('backup:targets.notChosen'),
    unavailable: t(`backup:errors.${kind}Unavailable`),
    available: hasFailed && t(`backup:errors.${kind}Failed`),
  };
  const icloudAction = isIcloudEnabled
    ? { label: t('backup:actions.disableIcloud'), onPress: actions.disableIcloud }
    : { label: t('backup:actions.saveToIcloud'), onPress: actions.saveToIcloud };
  const directoryLabel =
    status === 'available' ? t('backup:actions.changeDirectory') : t('backup:actions.chooseDirectory');
  return (
    <TargetRow
      icon={TARGET_ICONS[kind]}
      tone="info"
      title={directoryName ? t('backup:targets.namedDirectory', { name: directoryName }) : t(`backup:targets.${kind}`)}
      state={state}
      hint={kind === 'icloud' && !isIcloudEnabled ? t('backup:targets.icloudOff') : hints[status]}
      action={kind === 'icloud' ? icloudAction : { label: directoryLabel, onPress: actions.saveToNewDirectory }}
    />
  );
}

export function TargetsSection({ overview, actions }: TargetsSectionProps): ReactElement {
  const { t } = useLocalization();
  const deviceState = overview.state.device;
  return (
    <Section title={t('backup:targets.title')}>
      <ListCard>
        <TargetRow
          icon={TARGET_ICONS.device}
          tone="neutral"
          title={t('backup:targets.device')}
          state={deviceState}
          hint={deviceState.failure?.isDiskFull === true && t('common:errors.diskFull')}
        />
        <ExternalTargetRow overview={overview} actions={actions} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'flex-start', marginTop: SPACING.sm },
});
