import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { FieldFrame } from '@/components/form/Field';
import { HorseAvatar } from '@/components/HorseAvatar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useRankedStallions } from '@/hooks/pedigree';
import { joinFacts } from '@/i18n/formatters';
import { formatBreed } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatFindingTitle, formatInbreeding } from '@/i18n/pedigreeLabels';
import { groupItems } from '@/models/collections';
import { listAvailableMares, type RankedStallion } from '@/models/pedigree/matingPlan';
import { isResultComplete } from '@/models/pedigree/pedigree';
import { HorseSelect } from '@/screens/horses/HorseField';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { getInbreedingTone, RISK_TONES } from './riskTones';
import { useOpenPlanner } from './useOpenPlanner';

const INITIAL_ROW_COUNT = 15;

function StallionRow({ item, onPress }: { item: RankedStallion; onPress: () => void }): ReactElement {
  const { stallion, inbreeding, hasMatchingNames, warnings } = item;
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact } = useTheme();
  return (
    <ListRow
      leading={!isCompact && <HorseAvatar horse={stallion} size={48} />}
      title={stallion.name}
      subtitle={joinFacts(
        formatBreed(localization, stallion),
        t('pedigree:ranking.depth', { count: inbreeding.fullGenerationCount }),
      )}
      onPress={onPress}
    >
      <View style={styles.badges}>
        <Badge
          tone={getInbreedingTone(inbreeding)}
          label={t('pedigree:ranking.result', { result: formatInbreeding(localization, inbreeding) })}
        />
        {hasMatchingNames && <Badge icon="link-variant" tone="warning" label={t('pedigree:links.title')} />}
        {warnings.map((warning) => (
          <Badge
            key={warning.condition}
            icon="dna"
            tone={RISK_TONES[warning.kind]}
            label={formatFindingTitle(localization, warning)}
          />
        ))}
      </View>
    </ListRow>
  );
}

export function StallionRanking({ mareId }: { mareId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const openPlanner = useOpenPlanner();
  const rankingQuery = useRankedStallions(mareId);

  function renderGroups(ranking: RankedStallion[]): ReactElement[] {
    const groups = groupItems(ranking, ({ inbreeding }) => (isResultComplete(inbreeding) ? 'complete' : 'incomplete'));
    return [...groups].map(([groupName, items]) => (
      <Section key={groupName} title={t(`pedigree:ranking.${groupName}.title`)}>
        <AppText variant="detail" color="secondaryText">
          {t(`pedigree:ranking.${groupName}.hint`)}
        </AppText>
        <ListCard initialRowCount={INITIAL_ROW_COUNT}>
          {items.map((item) => (
            <StallionRow
              key={item.stallion.id}
              item={item}
              onPress={() => openPlanner({ mareId, stallionId: item.stallion.id, rankedMareId: mareId })}
            />
          ))}
        </ListCard>
      </Section>
    ));
  }

  return (
    <QueryView query={rankingQuery}>
      {(ranking) => (
        <ScrollContent>
          <FieldFrame label={t('horses:sex.mare')}>
            <HorseSelect
              isRequired
              label={t('horses:sex.mare')}
              selectCandidates={listAvailableMares}
              value={mareId}
              onChange={(horseId) => navigation.setParams({ mareId: horseId ?? undefined })}
            />
          </FieldFrame>
          {renderGroups(ranking)}
          {ranking.length === 0 && (
            <EmptyState
              icon="gender-male"
              title={t('pedigree:ranking.emptyTitle')}
              message={t('pedigree:ranking.emptyMessage')}
            >
              <Button
                icon="plus"
                label={t('pedigree:ranking.addStallion')}
                onPress={() => navigation.navigate('HorseEditor', { values: { sex: 'stallion' } })}
              />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
