import {useState} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Row, Stack, Text} from '../../components';
import {Gradient} from '../../components/Gradient';
import {OfflineBanner} from '../../components/Screen/OfflineBanner';
import {selectDisplayCurrency} from '../../store/session';
import {
  MODEST_TEXT_SCALE,
  makeStyles,
  size,
  space,
  useTextScale,
  useTheme,
} from '../../styles';
import {goTo} from '../../utils/navigation';
import {LandingMarkets} from './LandingMarkets';
import {Costs, Farewell, Headline, SandboxOffer, pitch} from './parts';
import {SiteBar} from './SiteBar';

const WIDEST = 1296;
const MARGIN = 32;
const GAP = 48;
const NARROWEST_TABLE = 520;
const TABLE_SHARE = 0.52;

/** Welcome in a wide window: the pitch and the costs, beside the live markets. */
export default function Landing() {
  const styles = useStyles();
  const {colors} = useTheme();
  const [currency, setCurrency] = useState(useSelector(selectDisplayCurrency));
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(WIDEST, windowWidth - 2 * MARGIN);
  const isStacked = useTextScale() > MODEST_TEXT_SCALE;
  const bleed = -(windowWidth - width) / 2;
  const markets = (
    <LandingMarkets
      currency={currency}
      onCurrency={setCurrency}
      width={isStacked ? width : Math.max(NARROWEST_TABLE, width * TABLE_SHARE)}
    />
  );

  return (
    <ScrollView
      role="main"
      tabIndex={0}
      style={styles.page}
      contentContainerStyle={styles.content}>
      <View style={styles.top}>
        <View style={{width}}>
          <SiteBar />
          <OfflineBanner />
        </View>
      </View>
      <Row gap={GAP} align="flex-start" style={{width}}>
        <Stack gap={space.xl} style={styles.story}>
          <View style={styles.hero}>
            {/* The blue runs on under the table, to the window's edges. */}
            <View style={[styles.band, {left: bleed, width: windowWidth}]}>
              <Gradient color={colors.barEnd} />
            </View>
            <Pitch />
          </View>
          {isStacked && markets}
          <Costs currency={currency} variant="headline" />
        </Stack>
        {!isStacked && <View style={styles.beside}>{markets}</View>}
      </Row>
    </ScrollView>
  );
}

function Pitch() {
  const styles = useStyles();
  return (
    <Stack gap={space.l}>
      <Farewell />
      <Headline variant="amount" heading level={1} />
      <Text variant="lead" color="onBarMuted" style={styles.pitch}>
        {pitch()}
      </Text>
      <SandboxOffer kind="heroTinted" buttonStyle={styles.button}>
        {sandboxButtons => (
          <Row gap={space.m} wrap>
            <Button
              kind="hero"
              label="Create an account"
              onPress={() => goTo('SignUp')}
              style={styles.button}
            />
            {sandboxButtons}
          </Row>
        )}
      </SandboxOffer>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {alignItems: 'center', paddingBottom: MARGIN},
  top: {width: '100%', alignItems: 'center', backgroundColor: colors.bar},
  story: {flex: 1},
  hero: {paddingVertical: MARGIN + space.s},
  band: {position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.bar},
  beside: {marginTop: space.l},
  pitch: {marginBottom: space.s},
  button: {minHeight: size.button, minWidth: 168, paddingHorizontal: space.xl},
}));
