/** success: done, income. warning: pregnancy, due soon. accent: heat, dam line. info: treatment, sire line. */
export type Tone = 'neutral' | 'success' | 'warning' | 'accent' | 'info' | 'error' | 'gold';

interface ToneColors {
  background: string;
  text: string;
}

export interface Palette {
  background: string;
  card: string;
  raisedCard: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The outline of buttons and chips, which must stay visible on a raised card of the same fill. */
  controlBorder: string;
  inputBorder: string;
  primary: string;
  onPrimary: string;
  /** The second series of a chart, and the foaling window on its bar. */
  ochre: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#FBF8F1',
  card: '#F3ECDC',
  raisedCard: '#FFFFFF',
  text: '#3A2B20',
  secondaryText: '#6B5C50',
  divider: '#E2D8C5',
  controlBorder: '#C6B79D',
  inputBorder: '#8F7F6C',
  primary: '#3F6B4A',
  onPrimary: '#FFFFFF',
  ochre: '#C4923F',
  scrim: 'rgba(38, 27, 18, 0.45)',
  tones: {
    neutral: { background: '#E9E0CD', text: '#594B3F' },
    success: { background: '#DCE9DA', text: '#2B5236' },
    warning: { background: '#F6E3AE', text: '#6A4700' },
    accent: { background: '#F8DFE4', text: '#8E3450' },
    info: { background: '#DCEAF3', text: '#2C5876' },
    error: { background: '#FBE0DA', text: '#A3291E' },
    gold: { background: '#EBBE3F', text: '#3F2A00' },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#1A1511',
  card: '#27201A',
  raisedCard: '#332A22',
  text: '#F2E9DC',
  secondaryText: '#BBAD9C',
  divider: '#40362C',
  controlBorder: '#75675A',
  inputBorder: '#85766A',
  primary: '#A3C9A6',
  onPrimary: '#14261A',
  ochre: '#D2A558',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tones: {
    neutral: { background: '#463B31', text: '#DDD1C1' },
    success: { background: '#2A4030', text: '#C4E2C5' },
    warning: { background: '#443512', text: '#F0CF7A' },
    accent: { background: '#4A2530', text: '#F3B7C6' },
    info: { background: '#203746', text: '#AED3EC' },
    error: { background: '#52211B', text: '#FFB4A8' },
    gold: { background: '#DDB13A', text: '#2E1F00' },
  },
};
