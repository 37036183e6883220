import { useId, type ReactElement, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Path, Svg } from 'react-native-svg';

import { LANDSCAPE_PATHS, LANDSCAPE_VIEW_BOX_SIZE } from '@/components/artwork/pasturePaths';

interface IllustrationBackdropProps {
  size: number;
  isDark: boolean;
  /** SVG elements drawn over the landscape, in the coordinates of `LANDSCAPE_VIEW_BOX_SIZE`. */
  children?: ReactNode;
}

const RADIUS = LANDSCAPE_VIEW_BOX_SIZE / 2;

const LIGHT_PALETTE = {
  sky: '#F3ECDC',
  lightSource: '#F0CF7A',
  skyDetails: '#FFFDF8',
  farHill: '#D9E2CB',
  nearHill: '#BFD4BA',
  fence: '#FFFDF8',
  meadow: '#9DBB9A',
  foreground: '#8BAD8A',
  grass: '#638C69',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  sky: '#212C33',
  lightSource: '#F0CF7A',
  skyDetails: '#F2E9DC',
  farHill: '#273A35',
  nearHill: '#2D4536',
  fence: '#5C705E',
  meadow: '#3A5A42',
  foreground: '#32503A',
  grass: '#638C69',
};

/** A round landscape: day in the light theme, night in the dark theme. */
export function IllustrationBackdrop({ size, isDark, children }: IllustrationBackdropProps): ReactElement {
  // useId may return punctuation that is invalid in a url(#id) reference.
  const clipPathId = `landscape${useId().replace(/\W/g, '')}`;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LANDSCAPE_VIEW_BOX_SIZE} ${LANDSCAPE_VIEW_BOX_SIZE}`} aria-hidden>
      <Defs>
        <ClipPath id={clipPathId}>
          <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={palette.sky} />
        <Path d={isDark ? LANDSCAPE_PATHS.moon : LANDSCAPE_PATHS.sun} fill={palette.lightSource} />
        <Path d={isDark ? LANDSCAPE_PATHS.stars : LANDSCAPE_PATHS.clouds} fill={palette.skyDetails} />
        <Path d={LANDSCAPE_PATHS.farHill} fill={palette.farHill} />
        <Path d={LANDSCAPE_PATHS.nearHill} fill={palette.nearHill} />
        <Path d={LANDSCAPE_PATHS.fence} fill="none" stroke={palette.fence} strokeWidth={2.2} strokeLinecap="round" />
        <Path d={LANDSCAPE_PATHS.meadow} fill={palette.meadow} />
        <Path d={LANDSCAPE_PATHS.foreground} fill={palette.foreground} />
        <Path d={LANDSCAPE_PATHS.grass} fill="none" stroke={palette.grass} strokeWidth={1} strokeLinecap="round" />
        {children}
      </G>
    </Svg>
  );
}
