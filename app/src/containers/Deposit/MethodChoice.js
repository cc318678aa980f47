import {METHOD_NAMES, PROVIDER_METHODS} from '@exchange/core/pricing';
import {View} from 'react-native';
import {Icon, IconDisc, Text, Touchable} from '../../components';
import {makeStyles, radius, size, space} from '../../styles';

export function MethodChoice({value, onChange, cardRemaining}) {
  const styles = useStyles();
  const cardDetail = cardRemaining
    ? `${cardRemaining} left today`
    : 'Credit or debit card';
  return (
    <View role="radiogroup" aria-label="Pay with" style={styles.group}>
      <Text variant="section" heading>
        Pay with
      </Text>
      {PROVIDER_METHODS.map(method => {
        const isChosen = method === value;
        const isCard = method === 'card';
        const detail = isCard
          ? cardDetail
          : 'You can withdraw to the same wallet';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isChosen}
            label={`${METHOD_NAMES[method]}, ${detail}`}
            onPress={() => onChange(method)}
            style={[styles.choice, isChosen && styles.chosen]}>
            <IconDisc
              name={isCard ? 'credit-card-outline' : 'wallet-outline'}
            />
            <View style={styles.words}>
              <Text weight="semibold">{METHOD_NAMES[method]}</Text>
              <Text variant="small" color={isChosen ? 'text' : 'muted'}>
                {detail}
              </Text>
            </View>
            <Icon
              name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              color={isChosen ? 'link' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  group: {gap: space.s, marginTop: space.s},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.row,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.field,
  },
  chosen: {borderColor: colors.link},
  words: {flex: 1},
}));
