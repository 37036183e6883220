import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import {
  FACE_DETAILS_PATH,
  FAR_EAR_PATH,
  FORELOCK_PATH,
  HEAD_AND_NECK_PATH,
  HORSE_HEAD_VIEW_BOX_SIZE,
  MANE_PATH,
} from '@/theme/horseHeadPaths';

interface HorseHeadProps {
  size: number;
  coatColor: string;
  maneColor: string;
  /** Fills the eye, nostril and inner ear. Pass the background colour for a single-colour emblem. */
  eyeColor: string;
}

export function HorseHead({ size, coatColor, maneColor, eyeColor }: HorseHeadProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${HORSE_HEAD_VIEW_BOX_SIZE} ${HORSE_HEAD_VIEW_BOX_SIZE}`} aria-hidden>
      <Path d={FAR_EAR_PATH} fill={coatColor} />
      <Path d={HEAD_AND_NECK_PATH} fill={coatColor} />
      <Path d={MANE_PATH} fill={maneColor} />
      <Path d={FORELOCK_PATH} fill={maneColor} />
      <Path d={FACE_DETAILS_PATH} fill={eyeColor} />
    </Svg>
  );
}
