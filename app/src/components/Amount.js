import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {usePrint} from '../hooks/usePrint';
import {size, space} from '../styles';
import {formatUnhidden} from '../utils/amounts';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * An amount as text, or drawn by `children(text)`. Where it is cut short, a tap
 * shows every digit. One that is `unhidden` ignores "Hide balances".
 */
export function Amount({value, asset, unhidden, children, ...textProps}) {
  const print = usePrint();
  const [isExact, setExact] = useState(false);
  const format = unhidden ? formatUnhidden : print.amount;
  const draw = children ?? (text => <Text {...textProps}>{text}</Text>);
  const short = format(value, asset);
  const exact = format(value, asset, {exact: true});
  if (short === exact) return draw(short);
  return (
    <Touchable
      label={isExact ? exact : `${short}, show every digit`}
      aria-expanded={isExact}
      onPress={() => setExact(!isExact)}
      style={styles.target}>
      {draw(isExact ? exact : short)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Large enough for a thumb, without making its row taller than the others.
  target: {
    minHeight: size.target,
    marginVertical: -space.s,
    paddingVertical: space.s,
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: '100%',
  },
});
