import {Pressable} from 'react-native';

const HOVERED = {opacity: 0.93};
const PRESSED = {opacity: 0.6};

/** Anything that can be tapped: it has a role and a label, and shows the press. */
export function Touchable({label, role = 'button', style, ...props}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={state => [
        typeof style === 'function' ? style(state) : style,
        state.hovered && HOVERED,
        state.pressed && PRESSED,
      ]}
      {...props}
    />
  );
}
