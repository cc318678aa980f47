export {assetColor, discColor} from './colors';
export {fonts, radius, size, space, type} from './metrics';
export {makeStyles, themes, useIsWide, useTheme} from './theme';
