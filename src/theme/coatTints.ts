import type { CoatColour } from '@/models/horses/coatColours';

interface CoatTint {
  coat: string;
  mane: string;
  background: string;
}

export const UNKNOWN_COAT_TINT: CoatTint = { coat: '#8C7561', mane: '#5E4C3D', background: '#E4D8C3' };

export const COAT_TINTS: Record<CoatColour, CoatTint> = {
  bay: { coat: '#7D4420', mane: '#2E1C12', background: '#E7CDB0' },
  darkBay: { coat: '#503020', mane: '#21150E', background: '#D9C3AD' },
  chestnut: { coat: '#A6521E', mane: '#72330F', background: '#F2D2B3' },
  black: { coat: '#353130', mane: '#141212', background: '#D3CDC4' },
  grey: { coat: '#8E9193', mane: '#5D6164', background: '#E0E1DE' },
  dun: { coat: '#AD8953', mane: '#45331F', background: '#EDDFC1' },
  buckskin: { coat: '#C0924B', mane: '#2C211A', background: '#F1E0BC' },
  palomino: { coat: '#C08C32', mane: '#FFF7E2', background: '#EBD5A0' },
  cremello: { coat: '#FBF0DA', mane: '#E6CFA3', background: '#B9A88C' },
  pinto: { coat: '#82492A', mane: '#FFFBF2', background: '#D5C8B4' },
  roan: { coat: '#96746C', mane: '#47302B', background: '#E6D6D0' },
  spotted: { coat: '#F6F1E8', mane: '#574436', background: '#B3ADA0' },
};
