export const COAT_COLOURS = [
  'bay',
  'darkBay',
  'chestnut',
  'black',
  'grey',
  'dun',
  'buckskin',
  'palomino',
  'cremello',
  'pinto',
  'roan',
  'spotted',
] as const;
export type CoatColour = (typeof COAT_COLOURS)[number];
