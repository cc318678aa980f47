import {UK_RISK_WARNING} from '@exchange/core/accounts';
import {useState} from 'react';
import {View} from 'react-native';
import {Icon, Row, Text, Touchable} from '..';
import {makeStyles, radius, size, space, useIsWide} from '../../styles';
import {LegalSheet} from './LegalSheet';

/** The whole warning, which wraps and is never shortened. A tap anywhere on it opens the summary. */
export function RiskBanner() {
  const styles = useStyles();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const look = {
    variant: isWide ? 'label' : 'small',
    weight: 'semibold',
    modest: isWide,
  };
  return (
    <View role="region" aria-label="Risk warning">
      <Touchable
        onPress={() => setOpen(true)}
        style={[styles.warning, !isWide && styles.rounded]}>
        <Row justify="center">
          {isWide && <Icon name="alert-outline" size={20} color="warning" />}
          <Text {...look} style={styles.words}>
            {`${UK_RISK_WARNING} `}
            <Text {...look} color="link" style={styles.link}>
              Take 2 mins to learn more
            </Text>
          </Text>
        </Row>
      </Touchable>
      <LegalSheet
        name="risks"
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  warning: {
    minHeight: size.header,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.warningTint,
  },
  rounded: {borderRadius: radius.field},
  words: {flexShrink: 1},
  link: {textDecorationLine: 'underline'},
}));
