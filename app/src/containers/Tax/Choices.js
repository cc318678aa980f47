import {TAX_METHODS, taxYearName} from '@exchange/core/tax/methods';
import {useState} from 'react';
import {View} from 'react-native';
import {Icon, Picker, Row, Text, Touchable} from '../../components';
import {makeStyles, radius, size, space, useTextScale} from '../../styles';

const USED_IN = {
  uk: 'The United Kingdom. In pounds, from 6 April',
  average: 'Austria. In euros, by calendar year',
  fifo: 'Germany and others. In euros, by calendar year',
};

const METHODS = Object.entries(TAX_METHODS).map(([value, {name}]) => ({
  value,
  label: name,
  detail: USED_IN[value],
}));

const LEAST_WIDTH = 136;

const yearLabel = (method, year) =>
  `${method === 'uk' ? 'UK ' : ''}${taxYearName(method, year)}`;

function Choice({title, shown, ...picker}) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${title}: ${shown}`}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        style={[styles.choice, {flexBasis: LEAST_WIDTH * useTextScale()}]}>
        <View style={styles.words}>
          <Text variant="small" color="muted">
            {title}
          </Text>
          <Text weight="semibold">{shown}</Text>
        </View>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <Picker
        {...picker}
        title={title}
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function Choices({
  method,
  year,
  firstYear,
  currentYear,
  onYear,
  onMethod,
}) {
  const years = Array.from(
    {length: currentYear - firstYear + 1},
    (_, back) => ({
      value: currentYear - back,
      label: yearLabel(method, currentYear - back),
    }),
  );
  return (
    <Row wrap align="stretch">
      <Choice
        title="Tax year"
        shown={yearLabel(method, year)}
        options={years}
        value={year}
        onSelect={onYear}
      />
      <Choice
        title="Method"
        shown={TAX_METHODS[method].name}
        options={METHODS}
        value={method}
        onSelect={onMethod}
      />
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.field,
  },
  words: {flex: 1},
}));
