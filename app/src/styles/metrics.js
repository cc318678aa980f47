export const space = {xxs: 2, xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24};

export const radius = {
  tag: 6,
  field: 12,
  card: 16,
  page: 20,
  sheet: 24,
  pill: 999,
};

/** Heights are minimums: text may be twice its size. */
export const size = {
  target: 44,
  chip: 34,
  header: 48,
  wideHeader: 72,
  button: 52,
  row: 56,
  padKey: 56,
  assetCard: 98,
  icon: 24,
  smallIcon: 16,
  disc: 36,
  rail: 96,
  sideColumn: 380,
  dialog: 460,
  form: 560,
  visitorPage: 720,
  widestPage: 1440,
  wideFrom: 1024,
};

export const LARGEST_TEXT_SCALE = 2;
/** For text that is large already, or that must leave room for what matters more. */
export const MODEST_TEXT_SCALE = 1.3;

export const fonts = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-Semibold',
  bold: 'SourceSans3-Bold',
};

const face = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
  fontVariant: ['tabular-nums'],
});

export const type = {
  amount: face(52, 60, 'bold'),
  total: face(40, 44, 'bold'),
  headline: face(28, 34, 'bold'),
  key: face(26, 32, 'semibold'),
  title: face(22, 28, 'bold'),
  lead: face(20, 28, 'regular'),
  section: face(18, 24, 'bold'),
  body: face(16, 20, 'regular'),
  label: face(14, 20, 'semibold'),
  small: face(13, 18, 'regular'),
  caption: face(12, 16, 'semibold'),
};
