import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/layout/Card';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Column } from '@/components/layout/Stack';
import { MenuButton } from '@/components/overlays/MenuButton';
import type { MenuItem } from '@/components/overlays/MenuProvider';
import { QueryScreen } from '@/components/states/QueryView';
import { useCoveringDetail } from '@/hooks/breeding';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { getCoveringStatus } from '@/models/breeding/covering';
import { hasOwnOutcome } from '@/models/breeding/coveringOutcomes';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import { useOutcomeMenuItems } from './breedingMenuItems';
import { COVERING_STATUS_ICONS } from './CoveringRow';
import { OutcomeButtons } from './OutcomeButtons';
import { PregnancyRecordSections } from './PregnancyRecordSections';

function CoveringView({ covering }: { covering: CoveringDetail }): ReactElement {
  const { id: coveringId, mareId } = covering;
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const status = getCoveringStatus(covering);
  const title = t('breeding:covering.title');
  const editItem: MenuItem = {
    icon: 'pencil-outline',
    label: t('breeding:covering.edit'),
    onPress: () => navigation.navigate('CoveringEditor', { mareId, coveringId }),
  };
  const outcomeItems = useOutcomeMenuItems(covering);

  return (
    <StackScreen title={title} actions={<MenuButton title={title} items={[editItem, ...outcomeItems]} />}>
      <ScrollContent>
        <Card>
          <Column gap="xs">
            <AppText variant="title">{`${covering.stallionName} × ${covering.mareName}`}</AppText>
            <AppText variant="detail" color="secondaryText">
              {joinFacts(formatDate(covering.date), t(`breeding:methods.${covering.method}`))}
            </AppText>
          </Column>
          <Badge {...COVERING_STATUS_ICONS[status]} label={t(`breeding:status.${status}`)} />
          {covering.isClosedAutomatically && (
            <AppText variant="detail" color="secondaryText">
              {t('breeding:covering.closedAutomatically')}
            </AppText>
          )}
        </Card>
        {!hasOwnOutcome(covering) && <OutcomeButtons coveringId={coveringId} />}
        <PregnancyRecordSections covering={covering} />
      </ScrollContent>
    </StackScreen>
  );
}

export function CoveringDetailScreen({ route }: RouteProps<'CoveringDetail'>): ReactElement {
  const coveringQuery = useCoveringDetail(route.params.coveringId);
  return <QueryScreen query={coveringQuery}>{(covering) => <CoveringView covering={covering} />}</QueryScreen>;
}
