import {StyleSheet} from 'react-native';
import {LARGEST_TEXT_SCALE} from './metrics';

const USUAL_ROOT_SIZE = 16;
const rootSize = parseFloat(
  window.getComputedStyle(document.documentElement).fontSize,
);
const SCALE = Math.min(rootSize / USUAL_ROOT_SIZE, LARGEST_TEXT_SCALE);

/** The browser's font size setting stands in for a phone's. */
export const useTextScale = () => SCALE;

/** Sizes in pixels ignore that setting, so they are scaled here as a phone would. */
export function scaledText({
  allowFontScaling = true,
  maxFontSizeMultiplier = LARGEST_TEXT_SCALE,
  ...props
}) {
  if (SCALE === 1 || !allowFontScaling) return props;
  const scale = Math.min(SCALE, maxFontSizeMultiplier);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  const scaled = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaled]};
}
