import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import type { IconName } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptySection } from '@/components/states/EmptyState';
import type { DocumentExporter } from '@/hooks/documents';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Attachment, AttachmentKind } from '@/models/documents/attachment';
import type { Horse } from '@/models/horses/horse';
import { formatByteSize } from '@/screens/backup/backupLabels';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';

import { useAttachMenu } from './useAttachMenu';

const KIND_ICONS: Record<AttachmentKind, IconName> = { photo: 'image-outline', pdf: 'file-pdf-box' };

function AttachmentRow({ attachment, onOpen }: { attachment: Attachment; onOpen: () => void }): ReactElement {
  const { id: attachmentId, title, kind, date, sizeBytes } = attachment;
  const localization = useLocalization();
  const { t, formatShortDate } = localization;
  const navigation = useStackNavigation();
  const { isCompact } = useTheme();
  const editLabel = t('documents:attachments.edit', { title });
  const openEditor = (): void => navigation.navigate('AttachmentEditor', { attachmentId });
  return (
    <ListRow
      tile={{ icon: KIND_ICONS[kind], tone: 'neutral' }}
      title={title}
      subtitle={joinFacts(
        t(`documents:attachments.kinds.${kind}`),
        formatByteSize(localization, sizeBytes),
        formatShortDate(date),
      )}
      trailing={
        isCompact ? (
          <Button
            variant="outline"
            size="small"
            icon="pencil-outline"
            label={t('documents:attachments.editButton')}
            accessibilityLabel={editLabel}
            onPress={openEditor}
          />
        ) : (
          <IconButton icon="pencil-outline" color="secondaryText" label={editLabel} onPress={openEditor} />
        )
      }
      onPress={onOpen}
    />
  );
}

interface AttachmentSectionProps {
  horse: Horse;
  attachments: readonly Attachment[];
  exporter: DocumentExporter;
}

export function AttachmentSection({ horse, attachments, exporter }: AttachmentSectionProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { showAttachMenu, isAttaching } = useAttachMenu(horse.id);

  function openAttachment(attachment: Attachment): void {
    if (attachment.kind === 'pdf') exporter.exportAttachment(attachment, horse.name);
    else navigation.navigate('ImageViewer', { path: attachment.path, title: attachment.title });
  }

  return (
    <Section title={t('documents:attachments.title')}>
      {attachments.length === 0 ? (
        <EmptySection message={t('documents:attachments.empty')} />
      ) : (
        <ListCard>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} onOpen={() => openAttachment(attachment)} />
          ))}
        </ListCard>
      )}
      <Button
        variant="tonal"
        icon="paperclip"
        label={t('documents:attachments.add')}
        isBusy={isAttaching}
        onPress={showAttachMenu}
      />
    </Section>
  );
}
