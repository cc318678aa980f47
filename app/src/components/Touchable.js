import {Pressable} from 'react-native';

const HOVERED = {opacity: 0.97};
const PRESSED = {opacity: 0.6};

/** Anything that can be tapped: it has a role and a label, and shows the press. */
export function Touchable({label, role = 'button', style, ...props}) {
  // On the web, Pressable answers the space bar only as a button.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={state => [
        typeof style === 'function' ? style(state) : style,
        state.hovered && HOVERED,
        state.pressed && PRESSED,
      ]}
      {...props}
    />
  );
}
