export const lightColors = {
  page: '#F6F0E3',
  card: '#FFFBF2',
  well: '#ECE3D1',
  text: '#1F3D3F',
  textSecondary: '#445E5F',
  textQuiet: '#546869',
  outline: '#74827F',
  divider: '#DDD3BF',
  valid: '#2A6A45',
  expiring: '#875408',
  expired: '#A8352B',
  verified: '#34509A',
  planned: '#7A3F78',
  scrim: 'rgba(31, 61, 63, 0.45)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#141B1C',
  card: '#1C2526',
  well: '#273233',
  text: '#EEE7D7',
  textSecondary: '#BFC4B9',
  textQuiet: '#9AA6A1',
  outline: '#758481',
  divider: '#313D3E',
  valid: '#84C79C',
  expiring: '#E3B062',
  expired: '#F2958A',
  verified: '#9FB5F0',
  planned: '#D4A3D0',
  scrim: 'rgba(4, 8, 8, 0.7)',
};

/** An ink for text, icons and seals. `page` is for writing on a filled shape. */
export type Tone = Exclude<keyof Colors, 'card' | 'well' | 'divider' | 'scrim'>;
