import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';

import { listStatusBadges } from '../statusBadges';

export function HorseBadges({ horse }: { horse: HorseDetail }): ReactElement {
  const localization = useLocalization();
  const badges = listStatusBadges(localization, horse);
  return (
    <Row gap="xs">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      {horse.winCount > 0 && (
        <Badge tone="gold" icon="trophy" label={localization.t('care:shows.wins', { count: horse.winCount })} />
      )}
    </Row>
  );
}
