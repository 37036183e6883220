import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOneOf } from '@/models/collections';
import { COAT_COLOURS } from '@/models/horses/coatColours';
import type { Horse } from '@/models/horses/horse';
import { useServices } from '@/services/Services';
import { COAT_TINTS, UNKNOWN_COAT_TINT } from '@/theme/coatTints';

import { HorseHead } from './artwork/HorseHead';

interface HorseAvatarProps {
  horse: Pick<Horse, 'colour' | 'thumbnailPath'>;
  size: number;
}

/** The drawn head lies under the photo, so it also shows while the photo loads or when its file is missing. */
export function HorseAvatar({ horse: { colour, thumbnailPath }, size }: HorseAvatarProps): ReactElement {
  const { fileStore } = useServices();
  const tint = isOneOf(COAT_COLOURS, colour) ? COAT_TINTS[colour] : UNKNOWN_COAT_TINT;
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <HorseHead size={size * 0.7} coatColor={tint.coat} maneColor={tint.mane} eyeColor={tint.background} />
      {thumbnailPath !== null && (
        <Image source={fileStore.getUri(thumbnailPath)} recyclingKey={thumbnailPath} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
