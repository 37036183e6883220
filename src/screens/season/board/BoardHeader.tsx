import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import { SEASON_GROUPS, type SeasonGroup, type SeasonSummary } from '@/models/season/seasonSummary';
import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { BoardOverview } from './BoardOverview';

const GROUP_TONES: Record<SeasonGroup, Tone> = {
  open: 'accent',
  covered: 'info',
  inFoal: 'warning',
  foaled: 'success',
};

interface GroupTileProps {
  group: SeasonGroup;
  mareCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function GroupTile({ group, mareCount, isSelected, onPress }: GroupTileProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { colors, isCompact } = useTheme();
  const tone = GROUP_TONES[group];
  const { background, text } = colors.tones[tone];
  const color = isSelected ? 'background' : tone;
  const label = t(`season:groups.${group}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${formatNumber(mareCount)}`}
      disabled={mareCount === 0}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile, { backgroundColor: isSelected ? text : background }]}
    >
      <AppText variant="title" color={color}>
        {formatNumber(mareCount)}
      </AppText>
      <AppText variant="captionStrong" color={color}>
        {t(`season:countedGroups.${group}`, { count: mareCount })}
      </AppText>
    </Touchable>
  );
}

interface BoardHeaderProps {
  summary: SeasonSummary;
  selectedGroup: SeasonGroup | null;
  onSelectGroup: (group: SeasonGroup | null) => void;
}

/** The group counts, which also filter the list, and the overview. */
export function BoardHeader({ summary, selectedGroup, onSelectGroup }: BoardHeaderProps): ReactElement {
  const { year, groups } = summary;
  const { t, today } = useLocalization();
  const { isCompact } = useTheme();
  const isCurrentYear = year === getYear(today);
  return (
    <Column>
      {!isCurrentYear && (
        <AppText variant="label" color="secondaryText">
          {t('season:board.yearEnd', { year })}
        </AppText>
      )}
      <Row>
        {SEASON_GROUPS.map((group) => (
          <GroupTile
            key={group}
            group={group}
            mareCount={groups[group].length}
            isSelected={group === selectedGroup}
            onPress={() => onSelectGroup(group === selectedGroup ? null : group)}
          />
        ))}
      </Row>
      {!isCompact && <BoardOverview summary={summary} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '22%', alignItems: 'center', borderRadius: RADIUS.list, padding: SPACING.sm },
  compactTile: { minWidth: '48%' },
});
