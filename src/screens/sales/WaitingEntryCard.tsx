import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { type MenuItem, useShowMenu } from '@/components/overlays/MenuProvider';
import { formatContactLines } from '@/documents/content/contactLines';
import type { Translate } from '@/i18n/createI18n';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { WaitingListItem } from '@/models/sales/waitingEntry';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { useContactItems } from './useContactItems';

const RANK_SIZE = 40;

interface WaitingEntryCardProps {
  entry: WaitingListItem;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
}

function getFoalBadge(t: Translate, { foalName: name, foalStatus }: WaitingListItem): BadgeProps | null {
  if (name === null) return null;
  if (foalStatus === null) return { tone: 'neutral', icon: 'link-variant', label: name };
  return foalStatus === 'sold'
    ? { tone: 'success', icon: 'check', label: t('sales:waitingList.foalSold', { name }) }
    : { tone: 'info', icon: 'link-variant', label: t('sales:waitingList.foalReserved', { name }) };
}

function listMoveItems(t: Translate, { index, isLast, onMove }: WaitingEntryCardProps): MenuItem[] {
  const items: MenuItem[] = [];
  if (index > 0)
    items.push({ icon: 'arrow-up', label: t('sales:waitingList.moveUp'), onPress: () => onMove(index - 1) });
  if (!isLast)
    items.push({ icon: 'arrow-down', label: t('sales:waitingList.moveDown'), onPress: () => onMove(index + 1) });
  return items;
}

function useEntryItems({ id: entryId, contractId }: WaitingListItem): MenuItem[] {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return [
    contractId === null
      ? {
          icon: 'bookmark-outline',
          label: t('sales:waitingList.reserve'),
          onPress: () => navigation.navigate('ContractEditor', { waitingEntryId: entryId }),
        }
      : {
          icon: 'file-sign',
          label: t('sales:waitingList.openContract'),
          onPress: () => navigation.navigate('ContractDetail', { contractId }),
        },
    {
      icon: 'pencil-outline',
      label: t('sales:entry.editTitle'),
      onPress: () => navigation.navigate('WaitingEntryEditor', { entryId }),
    },
  ];
}

export function WaitingEntryCard(props: WaitingEntryCardProps): ReactElement {
  const { entry, index } = props;
  const { personName, contact, wish } = entry;
  const { t, formatDate } = useLocalization();
  const { colors, isCompact } = useTheme();
  const showMenu = useShowMenu();
  const entryItems = useEntryItems(entry);
  const contactItems = useContactItems(personName, contact);
  const moveItems = listMoveItems(t, props);
  const badge = getFoalBadge(t, entry);
  const addedText = t('sales:waitingList.added', { date: formatDate(entry.addedAt) });
  const rank = (
    <View style={[styles.rank, { backgroundColor: colors.tones.success.background }]}>
      <AppText variant="subheading" color="success">
        {index + 1}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.card, !isCompact && styles.row, { backgroundColor: colors.card }]}>
      <Touchable
        aria-label={[personName, index + 1, wish, addedText, badge?.label].filter(Boolean).join(', ')}
        accessibilityActions={moveItems.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={(event) =>
          moveItems.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
        }
        onPress={() =>
          showMenu({
            title: personName,
            message: formatContactLines(contact) ?? undefined,
            items: [...entryItems, ...contactItems, ...moveItems],
          })
        }
        style={!isCompact && [styles.row, styles.main]}
      >
        {!isCompact && rank}
        <View style={styles.texts}>
          <AppText variant="heading">{personName}</AppText>
          {wish !== '' && (
            <AppText variant="detail" numberOfLines={4}>
              {wish}
            </AppText>
          )}
          <AppText variant="detail" color="secondaryText">
            {addedText}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
      </Touchable>
      <View style={styles.row}>
        {isCompact && <View style={[styles.row, styles.main]}>{rank}</View>}
        {contactItems[0] && <IconButton {...contactItems[0]} color="primary" />}
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="secondaryText" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: SPACING.sm, borderRadius: RADIUS.card, padding: SPACING.lg, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: SPACING.md },
  texts: { flexShrink: 1, gap: 2 },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
