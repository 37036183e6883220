import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/lists/ListRow';
import { formatPlacing } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isWin, type ShowResult } from '@/models/care/showResult';
import { useStackNavigation } from '@/screens/routes';

import { NotesPreview } from '../NotesPreview';

function GoldBadge({ label }: { label: string }): ReactElement {
  const { t } = useLocalization();
  return (
    <View role="img" aria-label={t('care:shows.goldBadge', { result: label })}>
      <Badge tone="gold" icon="seal" label={label} />
    </View>
  );
}

export function ShowResultRow({ result }: { result: ShowResult }): ReactElement {
  const { id, horseId, showName, date, discipline, className, notes } = result;
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useStackNavigation();
  const placingLabel = formatPlacing(localization, result);
  return (
    <ListRow
      tile={isWin(result) ? { icon: 'trophy', tone: 'warning' } : { icon: 'flag-checkered', tone: 'neutral' }}
      title={showName}
      subtitle={joinFacts(t(`care:shows.disciplines.${discipline}`), className)}
      onPress={() => navigation.navigate('ShowResultEditor', { horseId, recordId: id })}
    >
      <Row>
        <AppText variant="detail" color="secondaryText">
          {joinFacts(formatDate(date), !isWin(result) && placingLabel)}
        </AppText>
        {isWin(result) && placingLabel !== null && <GoldBadge label={placingLabel} />}
      </Row>
      <NotesPreview notes={notes} />
    </ListRow>
  );
}
