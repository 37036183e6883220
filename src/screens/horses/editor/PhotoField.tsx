import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Icon } from '@/components/Icon';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useHorseCommands } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseFormValues } from '@/models/horses/horseForm';
import type { PhotoSource } from '@/services/PhotoPicker';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

export function PhotoField({
  form,
  horseId,
}: {
  form: UseFormReturn<HorseFormValues>;
  horseId?: string;
}): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const showMenu = useShowMenu();
  const { showMessage } = useDialogs();
  const { runAction, isRunning } = useAction(t('horses:photo.failedTitle'));
  const { pickPhoto } = useHorseCommands();
  const { value: photo, onChange } = useController({ control: form.control, name: 'photo' }).field;
  const colour = useWatch({ control: form.control, name: 'colour' });
  const label = photo ? t('horses:photo.change') : t('horses:photo.add');

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const result = await pickPhoto(source, { horseId, values: form.getValues() });
    if (result.status === 'picked') onChange(result.photo);
    if (result.status === 'denied') showMessage(t('horses:photo.deniedTitle'), t('horses:photo.deniedMessage'));
  }

  function showPhotoMenu(): void {
    showMenu({
      title: label,
      items: [
        {
          icon: 'camera-outline',
          label: t('horses:photo.camera'),
          onPress: () => runAction(() => replacePhoto('camera')),
        },
        {
          icon: 'image-outline',
          label: t('horses:photo.library'),
          onPress: () => runAction(() => replacePhoto('library')),
        },
        photo !== null && {
          icon: 'trash-can-outline',
          label: t('horses:photo.remove'),
          isDestructive: true,
          onPress: () => onChange(null),
        },
      ],
    });
  }

  return (
    <Touchable aria-label={label} aria-busy={isRunning} onPress={showPhotoMenu} style={styles.button}>
      <HorseAvatar horse={{ colour, thumbnailPath: photo?.thumbnailPath ?? null }} size={96} />
      <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}>
        {isRunning ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name="camera" size={18} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -4,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
