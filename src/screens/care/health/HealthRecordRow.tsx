import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { formatHealthTitle } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getWithdrawalEndDate, type HealthRecord } from '@/models/care/healthRecord';
import { useStackNavigation } from '@/screens/routes';

import { HEALTH_KIND_ICONS } from '../careIcons';
import { NotesPreview } from '../NotesPreview';

export function HealthRecordRow({ record }: { record: HealthRecord }): ReactElement {
  const { id, horseId, date, kind, product, dose, notes } = record;
  const localization = useLocalization();
  const { t, today, formatDate, formatShortDate } = localization;
  const navigation = useStackNavigation();
  const withdrawalEndDate = getWithdrawalEndDate(record);
  return (
    <ListRow
      tile={HEALTH_KIND_ICONS[kind]}
      title={formatHealthTitle(localization, record)}
      subtitle={joinFacts(formatDate(date), product !== null && t(`care:kinds.${kind}`), dose)}
      onPress={() => navigation.navigate('HealthEditor', { horseId, recordId: id })}
    >
      <NotesPreview notes={notes} />
      {withdrawalEndDate !== null && withdrawalEndDate >= today && (
        <Badge
          tone="warning"
          icon="timer-sand"
          label={t('care:health.withdrawalUntil', { date: formatShortDate(withdrawalEndDate) })}
        />
      )}
    </ListRow>
  );
}
