import { useGoBack } from '@/components/layout/useGoBack';
import { type MenuItem, useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useHorseCommands } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Horse } from '@/models/horses/horse';
import { useStackNavigation } from '@/screens/routes';

/** Returns the menu items that archive, unarchive and delete `horse`. */
export function useRemovalMenuItems(horse: Horse): MenuItem[] {
  const { t, formatNumber } = useLocalization();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const showMenu = useShowMenu();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { countOwnRecords, deleteHorse, unarchiveHorse } = useHorseCommands();
  const openArchiveEditor = (): void => navigation.navigate('ArchiveEditor', { horseId: horse.id });

  async function restoreFromArchive(): Promise<void> {
    await unarchiveHorse(horse.id);
    showToast(t('common:form.saved'));
  }

  async function deleteHorseAndLeave(): Promise<void> {
    await deleteHorse(horse.id);
    goBack();
    showToast(t('common:form.deleted'));
  }

  async function confirmDeletion(): Promise<void> {
    const recordCounts = await countOwnRecords(horse.id);
    const removedItems = [
      horse.photoPath ? t('horses:deletion.profileAndPhoto') : t('horses:sections.profile'),
      ...recordCounts.map(
        ({ tableName, rowCount }) => `${t(`horses:ownRecords.${tableName}`)} (${formatNumber(rowCount)})`,
      ),
    ];
    showMenu({
      title: t('horses:deletion.title', { name: horse.name }),
      message: t('horses:deletion.message', { list: removedItems.map((item) => `• ${item}`).join('\n') }),
      items: [
        horse.archiveDate === null && {
          icon: 'archive-outline',
          label: t('horses:deletion.archiveInstead'),
          onPress: openArchiveEditor,
        },
        {
          icon: 'trash-can-outline',
          label: t('horses:deletion.confirm'),
          isDestructive: true,
          onPress: () => runAction(deleteHorseAndLeave),
        },
      ],
    });
  }

  return [
    horse.archiveDate === null
      ? { icon: 'archive-outline', label: t('horses:archive.action'), onPress: openArchiveEditor }
      : {
          icon: 'archive-arrow-up-outline',
          label: t('horses:archive.undo'),
          onPress: () => runAction(restoreFromArchive),
        },
    {
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => runAction(confirmDeletion),
    },
  ];
}
