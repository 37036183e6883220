import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { TextBox } from '@/components/controls/TextBox';
import { Touchable } from '@/components/controls/Touchable';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { useAction } from '@/components/overlays/useAction';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalingDetail } from '@/models/foaling/foaling';
import { MAX_NOTES_LENGTH } from '@/models/validation';
import { useStackNavigation } from '@/screens/routes';
import { useServices } from '@/services/Services';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, SPACING } from '@/theme/tokens';

export function DiarySection({ foaling, isTimed }: { foaling: FoalingDetail; isTimed: boolean }): ReactElement {
  const foalingId = foaling.id;
  const { t, formatTime } = useLocalization();
  const { isCompact } = useTheme();
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const { saveDiaryEntry } = useFoalingCommands();
  const { runAction } = useAction();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  async function saveText(): Promise<void> {
    if (!hasText) return;
    await saveDiaryEntry({ foalingId, time: clock.getNow().toISOString(), text });
    setText('');
  }

  return (
    <Section title={t('foaling:diary.title')}>
      {isTimed || hasText ? (
        <TextBox
          label={t('foaling:diary.add')}
          placeholder={isCompact ? t('foaling:diary.entry') : t('foaling:diary.add')}
          value={text}
          maxLength={MAX_NOTES_LENGTH}
          enterKeyHint="send"
          onChangeText={setText}
          onSubmitEditing={() => runAction(saveText)}
          boxStyle={styles.input}
          trailing={
            <IconButton
              icon="send"
              color="primary"
              size={LARGE_TOUCH_SIZE}
              label={t('foaling:diary.save')}
              isDisabled={!hasText}
              onPress={() => runAction(saveText)}
            />
          }
        />
      ) : (
        <Button
          variant="outline"
          size="large"
          icon="plus"
          label={t('foaling:diary.add')}
          onPress={() =>
            navigation.navigate('DiaryEntryEditor', {
              foalingId,
              initialTime: foaling.isLive ? undefined : foaling.startedAt,
            })
          }
        />
      )}
      {foaling.diary.length > 0 && (
        <ListCard>
          {foaling.diary.map((entry) => (
            <Touchable
              key={entry.id}
              onPress={() => navigation.navigate('DiaryEntryEditor', { foalingId, entryId: entry.id })}
              style={[styles.entry, !isCompact && styles.entryRow]}
            >
              <AppText variant="label" color="secondaryText" style={styles.time}>
                {formatTime(entry.time)}
              </AppText>
              <AppText>{entry.text}</AppText>
            </Touchable>
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  entry: { minHeight: LARGE_TOUCH_SIZE, paddingVertical: SPACING.md },
  entryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  time: { flexShrink: 0 },
});
