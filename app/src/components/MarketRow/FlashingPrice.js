import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../../styles';
import {Text} from '../Text';
import {Flash} from './Flash';

const FLASH_MS = 700;

/** A price that is tinted for a moment by the direction of each move. */
export function FlashingPrice({price, currency, isMuted}) {
  const styles = useStyles();
  const [shown, setShown] = useState({price, move: null});
  if (price !== shown.price) {
    setShown({price, move: Decimal(price).gt(shown.price) ? 'up' : 'down'});
  }
  return (
    <View>
      {shown.move && (
        <Flash
          key={price}
          durationMs={FLASH_MS}
          style={[styles.flash, styles[shown.move]]}
        />
      )}
      <Text weight="semibold" color={isMuted ? 'muted' : 'text'}>
        {formatPrice(price, currency)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  flash: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -space.xs,
    right: -space.xs,
    borderRadius: radius.tag,
  },
  up: {backgroundColor: colors.gainTint},
  down: {backgroundColor: colors.lossTint},
}));
