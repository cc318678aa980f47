import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Button,
  Divided,
  HeaderButton,
  Logo,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import {Freshness} from '../../components/Freshness';
import {MarketRow} from '../../components/MarketRow';
import {onDemand} from '../../components/onDemand';
import {RiskBanner} from '../../components/Legal/RiskBanner';
import {usePairs} from '../../hooks/usePairs';
import {selectDisplayCurrency} from '../../store/session';
import {MODEST_TEXT_SCALE, space, useIsWide, useTextScale} from '../../styles';
import {goTo, showPair} from '../../utils/navigation';
import {Costs, Farewell, Headline, SandboxOffer, pitch} from './parts';

const Landing = onDemand(() => import('./Landing'));

const showMarkets = () => goTo('VisitorMarkets');

export default function Welcome() {
  return useIsWide() ? <Landing /> : <PhoneWelcome />;
}

function PhoneWelcome() {
  const currency = useSelector(selectDisplayCurrency);
  // In large text a fixed warning would leave no room for the page.
  const isWarningFixed = useTextScale() <= MODEST_TEXT_SCALE;

  const hero = (
    <Stack gap={space.s} style={styles.hero}>
      {!isWarningFixed && <RiskBanner />}
      <Farewell />
      <Headline variant="headline" />
      <Text color="onBarMuted" style={styles.pitch}>
        {pitch()}
      </Text>
      <SandboxOffer kind="hero" align="center" />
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
      header={isWarningFixed && <RiskBanner />}
      hero={hero}
      footer={footer}>
      <Prices currency={currency} />
      <Button kind="tinted" label="See all markets" onPress={showMarkets} />
      <Costs currency={currency} variant="section" />
      <Button
        kind="text"
        label="Company, terms and privacy"
        onPress={() => goTo('Legal')}
      />
    </Screen>
  );
}

function Prices({currency}) {
  const {pairs} = usePairs({currency, filter: 'tradable'});
  return (
    <View>
      <Row wrap>
        <Text variant="section" heading>
          Markets
        </Text>
        <Freshness heading pairs={pairs} />
        <Text variant="small" color="muted" style={styles.legend}>
          Last price · 24h
        </Text>
      </Row>
      <Divided>
        {pairs.map(pair => (
          <MarketRow key={pair} pair={pair} onPress={showPair} />
        ))}
      </Divided>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {paddingTop: space.xs},
  pitch: {marginBottom: space.xs},
  legend: {marginLeft: 'auto'},
});
