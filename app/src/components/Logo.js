import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../styles';

const ARROWS =
  'M11 8h4.5V5.2L19.6 9.3l-4.1 4.1v-2.8H11zM13 13.4H8.5v-2.8L4.4 14.7l4.1 4.1V16H13z';

export function Logo({size}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Rect width={24} height={24} rx={6.5} fill={colors.white} />
      <Path d={ARROWS} fill={colors.brand} />
    </Svg>
  );
}
