import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { Notice } from '@/components/Notice';
import { useRefreshBackups } from '@/hooks/backup';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupEntry } from '@/models/backup/backupFile';
import type { BackupOverview } from '@/models/backup/backupStatus';

import { formatByteSize, TARGET_ICONS } from './backupLabels';

const INITIAL_ROW_COUNT = 6;
const SAFETY_TILE = { icon: 'undo-variant', tone: 'warning' } as const;

interface BackupListProps {
  overview: BackupOverview;
  onSelect: (entry: BackupEntry) => void;
}

function BackupRow({ entry, overview, onSelect }: BackupListProps & { entry: BackupEntry }): ReactElement {
  const localization = useLocalization();
  const { t, formatDateTime } = localization;
  const targetKind = entry.target === 'device' ? 'device' : overview.externalLocation.kind;
  const targetTile = { icon: TARGET_ICONS[targetKind], tone: entry.target === 'device' ? 'neutral' : 'info' } as const;
  return (
    <ListRow
      tile={entry.kind === 'safety' ? SAFETY_TILE : targetTile}
      title={formatDateTime(entry.createdAt)}
      subtitle={joinFacts(
        t(`backup:list.kinds.${entry.kind}`),
        t(`backup:targets.${targetKind}`),
        entry.sizeBytes !== null && formatByteSize(localization, entry.sizeBytes),
      )}
      onPress={() => onSelect(entry)}
    >
      {entry.uploadProblem === 'pending' && (
        <Badge icon="cloud-upload-outline" tone="warning" label={t('backup:list.uploadPending')} />
      )}
      {entry.uploadProblem === 'failed' && (
        <Badge icon="cloud-alert-outline" tone="error" label={t('backup:list.uploadFailed')} />
      )}
    </ListRow>
  );
}

export function BackupList({ overview, onSelect }: BackupListProps): ReactElement {
  const { t } = useLocalization();
  const refreshBackups = useRefreshBackups();
  return (
    <>
      {overview.hasExternalListingFailed && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          message={t('backup:list.externalFailed')}
          action={{ label: t('common:actions.retry'), onPress: refreshBackups }}
        />
      )}
      <ListCard initialRowCount={INITIAL_ROW_COUNT}>
        {overview.entries.map((entry) => (
          <BackupRow key={`${entry.target}/${entry.fileName}`} entry={entry} overview={overview} onSelect={onSelect} />
        ))}
      </ListCard>
    </>
  );
}
