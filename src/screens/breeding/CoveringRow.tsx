import type { ReactElement } from 'react';

import type { TonedIcon } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Covering, type CoveringStatus, getCoveringStatus } from '@/models/breeding/covering';
import { useStackNavigation } from '@/screens/routes';

export const COVERING_STATUS_ICONS: Record<CoveringStatus, TonedIcon> = {
  unknown: { icon: 'heart-multiple', tone: 'accent' },
  confirmed: { icon: 'check-decagram', tone: 'warning' },
  foaled: { icon: 'star-four-points', tone: 'success' },
  sameHeat: { icon: 'repeat', tone: 'neutral' },
  notPregnant: { icon: 'minus-circle-outline', tone: 'neutral' },
  pregnancyLoss: { icon: 'heart-broken-outline', tone: 'error' },
};

export function CoveringRow({ covering, title }: { covering: Covering; title: string }): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const status = getCoveringStatus(covering);
  return (
    <ListRow
      tile={COVERING_STATUS_ICONS[status]}
      title={title}
      subtitle={joinFacts(formatDate(covering.date), t(`breeding:status.${status}`))}
      onPress={() => navigation.push('CoveringDetail', { coveringId: covering.id })}
    />
  );
}
