import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { IllustrationBackdrop } from '@/components/artwork/IllustrationBackdrop';
import { FOAL_PATHS, MARE_PATHS, type HorseFigurePaths } from '@/components/artwork/pasturePaths';

interface PastureIllustrationProps {
  size: number;
  isDark: boolean;
}

interface HorseFigureProps {
  paths: HorseFigurePaths;
  colors: { coat: string; farLegs: string; mane: string };
  transform: string;
}

const BLAZE_COLOR = '#FBF8F1';
const EYE_COLOR = '#1A1511';

const LIGHT_PALETTE = {
  mare: { coat: '#7A4322', farLegs: '#5A2F16', mane: '#3A2415' },
  foal: { coat: '#B9743C', farLegs: '#96582A', mane: '#7A4322' },
  shadow: '#8BAD8A',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  mare: { coat: '#B57C4E', farLegs: '#93603A', mane: '#EBD9B8' },
  foal: { coat: '#DDB07A', farLegs: '#B98D5C', mane: '#F2E9DC' },
  shadow: '#2D4836',
};

/** A mare and her foal in the round landscape. */
export function PastureIllustration({ size, isDark }: PastureIllustrationProps): ReactElement {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <IllustrationBackdrop size={size} isDark={isDark}>
      <Ellipse cx={68} cy={160} rx={42} ry={3} fill={palette.shadow} />
      <Ellipse cx={151} cy={160} rx={24} ry={2.5} fill={palette.shadow} />
      <HorseFigure paths={MARE_PATHS} colors={palette.mare} transform="translate(20 70.4) scale(0.64)" />
      <HorseFigure paths={FOAL_PATHS} colors={palette.foal} transform="translate(172 70.4) scale(-0.64 0.64)" />
    </IllustrationBackdrop>
  );
}

function HorseFigure({ paths, colors, transform }: HorseFigureProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={paths.farLegs} fill={colors.farLegs} />
      <Path d={paths.tail} fill={colors.mane} />
      <Path d={paths.body} fill={colors.coat} />
      <Path d={paths.blaze} fill={BLAZE_COLOR} />
      <Path d={paths.mane} fill={colors.mane} />
      <Path d={paths.eye} fill={EYE_COLOR} />
    </G>
  );
}
