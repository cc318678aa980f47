import {View} from 'react-native';

const STEPS_BY_KEY = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
};
const STEPS_BY_ACTION = {increment: 1, decrement: -1};
const ACTIONS = Object.keys(STEPS_BY_ACTION).map(name => ({name}));

/**
 * What a keyboard or a screen reader moves in place of a drag. `keys` names what
 * further keys do.
 */
export function Slider({label, value, bounds, text, onStep, keys, ...props}) {
  function press(event) {
    const steps = STEPS_BY_KEY[event.key];
    const action = steps ? () => onStep(steps) : keys?.[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  }

  // Phones take whole numbers only, so the value is given as a percentage.
  const share = (value - bounds[0]) / (bounds[1] - bounds[0] || 1);
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.min(Math.max(share, 0), 1))}
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onStep(STEPS_BY_ACTION[nativeEvent.actionName])
      }
      onKeyDown={press}
      {...props}
    />
  );
}
