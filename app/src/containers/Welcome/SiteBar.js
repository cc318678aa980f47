import {StyleSheet} from 'react-native';
import {Button, Logo, Row, Text, Touchable} from '../../components';
import {SandboxBadge} from '../../components/Screen/SandboxBadge';
import {radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';

const LINKS = {
  Markets: 'VisitorMarkets',
  Fees: 'Fees',
  Support: 'Support',
  Legal: 'Legal',
};

export const SiteBar = () => (
  <Row gap={space.m} wrap style={styles.bar}>
    <Logo size={size.disc} />
    <Text variant="title" color="onBar" modest>
      Exchange
    </Text>
    <SandboxBadge onBar />
    <Row role="navigation" gap={0} wrap style={styles.links}>
      {Object.entries(LINKS).map(([label, route]) => (
        <Touchable key={label} onPress={() => goTo(route)} style={styles.link}>
          <Text weight="semibold" color="onBar">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
    <Button
      kind="heroTinted"
      label="Sign in"
      onPress={() => goTo('SignIn')}
      style={styles.button}
    />
    <Button
      kind="hero"
      label="Sign up"
      onPress={() => goTo('SignUp')}
      style={styles.button}
    />
  </Row>
);

const styles = StyleSheet.create({
  bar: {paddingVertical: space.l},
  links: {flexGrow: 1, marginLeft: space.gutter},
  link: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
  },
  button: {paddingHorizontal: space.xl},
});
