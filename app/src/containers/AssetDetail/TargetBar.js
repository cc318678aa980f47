import {assetOf, splitPair} from '@exchange/core/assets';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip, IconButton, Row, Text} from '../../components';
import {AlertSheet} from '../../components/AlertSheet';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {selectIsCutOff, selectIsEnabled} from '../../store/market';
import {selectIsSignedIn} from '../../store/session';
import {makeStyles, radius, space} from '../../styles';
import {askToSignUp} from '../../utils/navigation';
import {
  describeDistance,
  formatTarget,
  targetNameFor,
} from '../../utils/targets';

/** What the line that was dragged to `price` can become. */
export function TargetBar({pair, price, last, onClose}) {
  const styles = useStyles();
  const {asset, currency} = splitPair(pair);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isCutOff = useSelector(selectIsCutOff);
  const isEnabled = useSelector(state => selectIsEnabled(state, asset));
  const openTrade = useOpenTrade();
  const [alert, setAlert] = useState(null);
  const order = side => ({
    disabled: isCutOff || !isEnabled,
    onPress() {
      openTrade({mode: 'target', side, asset, currency, price});
      onClose();
    },
  });

  return (
    <Row wrap gap={space.xs} style={styles.bar}>
      <View style={styles.words}>
        <Text weight="bold">{formatTarget(price, currency)}</Text>
        <Text variant="small" color="muted">
          {describeDistance(price, last)}
        </Text>
      </View>
      <Row wrap gap={space.xs} style={styles.choices}>
        <Chip
          selected
          label="Alert"
          aria-label="Alert at this price"
          disabled={isCutOff}
          onPress={() =>
            isSignedIn
              ? setAlert({pair, price, direction: targetNameFor(price, last)})
              : askToSignUp('alert', asset)
          }
        />
        {assetOf(asset).tradable && (
          <>
            <Chip
              selected
              label="Sell"
              aria-label="Sell at this price"
              {...order('sell')}
            />
            <Chip
              selected
              label="Buy"
              aria-label="Buy at this price"
              {...order('buy')}
            />
          </>
        )}
        <IconButton icon="close" label="Remove the target" onPress={onClose} />
      </Row>
      {alert && <AlertSheet alert={alert} onClose={onClose} />}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    paddingLeft: space.m,
    paddingVertical: space.xxs,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  words: {flexGrow: 1, minWidth: 120},
  choices: {flexShrink: 1},
}));
