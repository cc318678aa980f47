import {useWindowDimensions} from 'react-native';
import {LARGEST_TEXT_SCALE} from './metrics';

/** How many times its usual size the user wants text to be. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);

/** The props of a text or a field that follows that wish. A phone scales it itself. */
export const scaledText = ({
  maxFontSizeMultiplier = LARGEST_TEXT_SCALE,
  ...props
}) => ({maxFontSizeMultiplier, ...props});
