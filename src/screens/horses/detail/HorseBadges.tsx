import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';

import { listStatusBadges } from '../statusBadges';

export function HorseBadges({ horse }: { horse: HorseDetail }): ReactElement {
  const badges = listStatusBadges(useLocalization(), horse);
  return (
    <Row gap="xs">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
