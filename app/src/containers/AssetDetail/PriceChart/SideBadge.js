import {View} from 'react-native';
import {Text} from '../../../components';
import {makeStyles, radius} from '../../../styles';

const LOOKS = {
  buy: {letter: 'B', color: 'onPrimary'},
  sell: {letter: 'S', color: 'page'},
};

export const BADGE_SIZE = 20;

/** "B" for a buy and "S" for a sale, followed by their `count` if there are several. */
export function SideBadge({side, count = 1}) {
  const styles = useStyles();
  const {letter, color} = LOOKS[side];
  return (
    <View aria-hidden style={[styles.badge, styles[side]]}>
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.letter}>
        {count > 1 ? `${letter}${count}` : letter}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.card,
  },
  letter: {fontSize: 11, lineHeight: 14},
  buy: {backgroundColor: colors.primary},
  sell: {backgroundColor: colors.text},
}));
