import {assetOf, splitPair} from '@exchange/core/assets';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, IconButton, Row, Stack, Text} from '../../components';
import {AlertSheet} from '../../components/AlertSheet';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {selectIsCutOff, selectIsEnabled} from '../../store/market';
import {selectIsSignedIn} from '../../store/session';
import {size, space, useIsWide, useTextScale} from '../../styles';
import {askToSignUp} from '../../utils/navigation';

const ROOM_FOR_THREE_BUTTONS = 370;

/** Set alert, Sell and Buy. Each asks a visitor to sign up. */
export function Actions({pair}) {
  const {asset, currency} = splitPair(pair);
  const {name, tradable} = assetOf(asset);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isCutOff = useSelector(selectIsCutOff);
  const isEnabled = useSelector(state => selectIsEnabled(state, asset));
  const isWide = useIsWide();
  const openTrade = useOpenTrade();
  const [isSettingAlert, setIsSettingAlert] = useState(false);
  const trade = side => ({
    grow: !isWide,
    style: isWide && styles.wide,
    disabled: isCutOff || !isEnabled,
    onPress: () => openTrade({side, asset, currency}),
  });
  const setAlert = {
    label: 'Set alert',
    icon: 'bell-plus-outline',
    kind: 'tinted',
    disabled: isCutOff,
    onPress: () =>
      isSignedIn ? setIsSettingAlert(true) : askToSignUp('alert', asset),
  };
  const {width} = useWindowDimensions();
  const isCramped = width / useTextScale() < ROOM_FOR_THREE_BUTTONS;
  return (
    <Stack gap={space.s} style={styles.actions}>
      {!(tradable && isEnabled) && (
        <Text variant="small" color="muted" align="center">
          {tradable
            ? `Trading in ${name} is paused for now.`
            : `${name} can be held, but not bought or sold.`}
        </Text>
      )}
      <Row gap={space.s} wrap>
        {isCramped && tradable ? (
          <IconButton {...setAlert} />
        ) : (
          <Button
            {...setAlert}
            grow={!tradable}
            style={isWide && styles.wide}
          />
        )}
        {tradable && <Button label="Sell" kind="tinted" {...trade('sell')} />}
        {tradable && <Button label="Buy" {...trade('buy')} />}
      </Row>
      {isSettingAlert && (
        <AlertSheet alert={{pair}} onClose={() => setIsSettingAlert(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: {maxWidth: '100%'},
  wide: {minHeight: size.target, minWidth: 88},
});
