import {StyleSheet, useWindowDimensions} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, useTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';
import {size} from './metrics';

const paperTheme = (base, colors) => ({
  ...base,
  colors: {
    ...base.colors,
    ...colors,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    error: colors.loss,
  },
});

export const themes = {
  light: paperTheme(MD3LightTheme, lightColors),
  dark: paperTheme(MD3DarkTheme, darkColors),
};

/** Turns `theme => styles` into a hook. Each scheme's sheet is built once. */
export function makeStyles(stylesOf) {
  const light = StyleSheet.create(stylesOf(themes.light));
  const dark = StyleSheet.create(stylesOf(themes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

export const useIsWide = () => useWindowDimensions().width >= size.wideFrom;

export {useTheme};
