import {useState} from 'react';

/** The width of a bold tabular digit, as a share of the font size. */
const DIGIT_WIDTH = 0.54;

/**
 * Shrinks a figure of `length` digits until it fits the view given `onLayout`.
 * Amounts can have 18 decimals, and none of them may be cut off.
 */
export function useFittedSize(length, largest) {
  const [width, setWidth] = useState(Infinity);
  return {
    fontSize: Math.min(largest, Math.floor(width / (length * DIGIT_WIDTH))),
    onLayout: ({nativeEvent: {layout}}) => setWidth(layout.width || Infinity),
  };
}
