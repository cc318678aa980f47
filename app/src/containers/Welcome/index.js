import {TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {Fragment, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Button,
  Divider,
  HeaderButton,
  Logo,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import {Freshness} from '../../components/Freshness';
import {RiskNotice} from '../../components/Legal/RiskNotice';
import {MarketRow} from '../../components/MarketRow';
import {selectIsOffline, selectIsSandbox} from '../../store/connection';
import {selectSignOutReason, trySandbox} from '../../store/session';
import {makeStyles, space} from '../../styles';
import {goTo, showPair} from '../../utils/navigation';

const PAIRS = TRADABLE_ASSETS.map(({symbol}) => pairOf(symbol, 'EUR'));

const showMarkets = () => goTo('VisitorMarkets');

function SandboxOffer() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [{isOpening, error}, setAttempt] = useState({});

  function open() {
    setAttempt({isOpening: true});
    dispatch(trySandbox()).catch(failure => setAttempt({error: failure}));
  }

  return (
    <>
      <Button
        kind="hero"
        label="Try the sandbox"
        onPress={open}
        loading={isOpening}
        disabled={isOffline}
      />
      <Text variant="small" color="onBarMuted" align="center">
        A verified account with play money. All prices here are simulated.
      </Text>
      {error && <Notice tone="error">{error.message}</Notice>}
    </>
  );
}

export default function Welcome() {
  const styles = useStyles();
  const isSandbox = useSelector(selectIsSandbox);
  const isDeleted = useSelector(selectSignOutReason) === 'deleted';

  const hero = (
    <Stack gap={space.s} style={styles.hero}>
      {isDeleted && (
        <Notice tone="success" title="Your account has been deleted" />
      )}
      <Text variant="total" color="onBar" style={styles.headline}>
        Buy, sell and hold crypto in one place
      </Text>
      <Text color="onBarMuted" style={styles.pitch}>
        Twelve assets at live prices. Pay by card, Skrill or Neteller, in euros
        or pounds.
      </Text>
      {isSandbox && <SandboxOffer />}
    </Stack>
  );

  const footer = (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="Sign in"
        onPress={() => goTo('SignIn')}
      />
      <Button grow label="Sign up" onPress={() => goTo('SignUp')} />
    </Row>
  );

  return (
    <Screen
      title="Exchange"
      logo={<Logo size={30} />}
      actions={
        <>
          <HeaderButton
            icon="magnify"
            label="Search markets"
            onPress={showMarkets}
          />
          <HeaderButton
            icon="help-circle-outline"
            label="Help"
            onPress={() => goTo('Support')}
          />
        </>
      }
      hero={hero}
      footer={footer}>
      <RiskNotice color="muted" />
      <View>
        <Row wrap>
          <Text variant="section" heading>
            Markets
          </Text>
          <Freshness heading pairs={PAIRS} />
          <Text variant="small" color="muted" style={styles.legend}>
            Last price · 24h
          </Text>
        </Row>
        {PAIRS.map((pair, at) => (
          <Fragment key={pair}>
            {at > 0 && <Divider />}
            <MarketRow pair={pair} onPress={showPair} />
          </Fragment>
        ))}
      </View>
      <Button kind="tinted" label="See all markets" onPress={showMarkets} />
      <Button
        kind="text"
        label="Company, terms and privacy"
        onPress={() => goTo('Legal')}
      />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  hero: {paddingTop: space.m},
  headline: {maxWidth: 340},
  pitch: {marginBottom: space.xs},
  legend: {marginLeft: 'auto'},
}));
