import {weakMapMemoize} from '@reduxjs/toolkit';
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

const sheetBuilders = [];

/** Turns `theme => styles` into a hook. Each scheme's sheet is built on first use. */
export function makeStyles(stylesOf) {
  const sheets = {};
  function sheetFor({dark}) {
    const scheme = dark ? 'dark' : 'light';
    return (sheets[scheme] ??= StyleSheet.create(stylesOf(themes[scheme])));
  }
  sheetBuilders.push(sheetFor);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** Builds the sheets that have not been used yet. A new one can make a browser restyle the page. */
export const buildStyles = theme =>
  sheetBuilders.forEach(build => build(theme));

/**
 * For a style that depends on a few plain values. Each combination is built once,
 * which on the web makes it a class instead of inline work for every element.
 */
export const makeVariants = styleOf =>
  weakMapMemoize(
    (...values) => StyleSheet.create({style: styleOf(...values)}).style,
  );

export const useIsWide = () => useWindowDimensions().width >= size.wideFrom;

export {useTheme};
