import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useAttachmentCommands, useEditedAttachment } from '@/hooks/attachments';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Attachment, attachmentInputSchema } from '@/models/documents/attachment';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';
import { useServices } from '@/services/Services';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

function AttachmentForm({ attachment: { id, horseId, title, kind, path } }: { attachment: Attachment }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { renameAttachment, deleteAttachment } = useAttachmentCommands();
  const form = useEditorForm(attachmentInputSchema, { title });
  return (
    <EditorScreen
      title={t('documents:attachments.editorTitle')}
      form={form}
      onSave={(values) => renameAttachment(id, values)}
      onDelete={() => deleteAttachment(id)}
      deleteMessage={t('documents:attachments.deleteMessage')}
    >
      <HorseCaption horseId={horseId} />
      <TextField
        isRequired
        control={form.control}
        name="title"
        label={t('documents:attachments.name')}
        placeholder={t('documents:attachments.namePlaceholder')}
      />
      {kind === 'photo' && (
        <Image
          alt={title}
          source={{ uri: fileStore.getUri(path) }}
          resizeMode="contain"
          style={[styles.preview, { backgroundColor: colors.card }]}
        />
      )}
    </EditorScreen>
  );
}

export function AttachmentEditorScreen({ route }: RouteProps<'AttachmentEditor'>): ReactElement {
  return (
    <QueryScreen query={useEditedAttachment(route.params.attachmentId)}>
      {(attachment) => <AttachmentForm attachment={attachment} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.list },
});
