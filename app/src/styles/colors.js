// Every text colour keeps a contrast of 4.5 on the fill it is drawn on.
const inBothSchemes = {
  white: '#FFFFFF',
  black: '#1A1A1A',
  onPrimary: '#FFFFFF',
  onBar: '#FFFFFF',
  barGain: '#A8F0C0',
  barLoss: '#FFC2C5',
  barWarning: '#FFDFA3',
  badge: '#FFC857',
  cash: '#8590A6',
  // For the white pills and buttons that sit on the bar and on asset cards.
  brand: '#2A5AC4',
  gainOnWhite: '#19743A',
  lossOnWhite: '#C4202B',
  shade: '#000000',
  scrim: 'rgba(5, 10, 24, 0.6)',
};

export const lightColors = {
  ...inBothSchemes,
  page: '#FFFFFF',
  card: '#FFFFFF',
  well: '#F3F5F9',
  backdrop: '#F3F5F9',
  thumb: '#FFFFFF',
  hairline: '#E4E7EE',
  outline: '#8590A6',
  text: '#1A1A1A',
  muted: '#5C6370',
  primary: '#3165D4',
  link: '#2A5AC4',
  tint: '#EBF3FF',
  bar: '#3165D4',
  barEnd: '#2450B4',
  onBarMuted: '#E8EFFF',
  barPill: '#1E449C',
  gain: '#19743A',
  gainTint: '#E5F5EA',
  loss: '#C4202B',
  lossTint: '#FDECEC',
  warning: '#8A4300',
  warningTint: '#FFF3E2',
  disabled: '#5F6674',
  disabledFill: '#E6E9EF',
  star: '#B87400',
};

export const darkColors = {
  ...inBothSchemes,
  page: '#0D121E',
  card: '#151C2C',
  well: '#1E273B',
  backdrop: '#0D121E',
  thumb: '#2A344B',
  hairline: '#2A344B',
  outline: '#66728C',
  text: '#F2F5FA',
  muted: '#A3ADC2',
  primary: '#3A6EDC',
  link: '#93B5FF',
  tint: '#1B2C52',
  bar: '#172B5C',
  barEnd: '#13224A',
  onBarMuted: '#BFCFF2',
  barPill: '#0D1938',
  gain: '#5FD68A',
  gainTint: '#12301F',
  loss: '#FF8A8F',
  lossTint: '#3B1A20',
  warning: '#FFC47D',
  warningTint: '#38280F',
  disabled: '#98A2B8',
  disabledFill: '#232C40',
  star: '#F7B83E',
};

const ASSET_COLORS = {
  BTC: '#C45200',
  BCH: '#3F7D20',
  ETH: '#5546C4',
  XRP: '#2B3440',
  TRX: '#C0182F',
  IOTA: '#35605F',
  DOGE: '#86690A',
  ECA: '#8E24B8',
  XD: '#0F6FA8',
  LTC: '#345D9D',
  GRN: '#13795B',
  ADA: '#0B7285',
  EOS: '#444C5E',
  EUR: '#2450B4',
  GBP: '#2450B4',
};

// These brand colours are too light to carry text, so only discs use them.
const DISC_COLORS = {BTC: '#F7931A', BCH: '#8DC351', DOGE: '#C3A634'};

/** An asset's colour, dark enough for white text. */
export const assetColor = symbol => ASSET_COLORS[symbol];
export const discColor = symbol => DISC_COLORS[symbol] ?? assetColor(symbol);
