export {assetColor, discColor} from './colors';
export {MODEST_TEXT_SCALE, fonts, radius, size, space, type} from './metrics';
export {scaledText, useTextScale} from './textScale';
export {
  buildStyles,
  makeStyles,
  makeVariants,
  themes,
  useIsWide,
  useTheme,
} from './theme';
