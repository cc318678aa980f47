import {formatRate} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Chip,
  Figure,
  IconButton,
  Row,
  Text,
  ValueRow,
} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectBalance} from '../../../store/portfolio';
import {MAX} from '../../../store/trade';
import {makeStyles, radius, size, space, useTextScale} from '../../../styles';
import {formatUnhidden, formatUnitPrice} from '../../../utils/amounts';
import {isMistake} from '../Form/Complaint';
import {FigureInput} from '../../../components/FigureInput';
import {FormLayout} from '../Form/FormLayout';
import {PairChoice} from '../../../components/PairChoice';
import {SetAsideNote} from '../Form/SetAsideNote';
import {amountField, usePad} from '../Form/usePad';
import {useQuoteAction} from '../Form/useQuoteAction';
import {CoinCard} from './CoinCard';
import {useConversionDraft} from './useConversionDraft';

const ROOM_FOR_CARDS_AND_PAD = 740;

function Available({form: {asset, available = '0', pinned, change}}) {
  const print = usePrint();
  return (
    <Row wrap style={useStyles().available}>
      <Text variant="small" color="muted">
        {`${print.amount(available, asset)} available`}
      </Text>
      <Chip
        quiet
        label="Max"
        selected={Boolean(pinned?.isMax)}
        disabled={Decimal(available).isZero()}
        onPress={() => change({pinned: MAX, text: ''})}
      />
    </Row>
  );
}

function Held({asset}) {
  const print = usePrint();
  const balance = useSelector(state => selectBalance(state, asset));
  return (
    <Text variant="small" color="muted">
      {`You hold ${print.amount(balance ? amountHeld(balance) : '0', asset)}`}
    </Text>
  );
}

/** One coin into another, in one order. */
export default function Convert({trade, docked}) {
  const styles = useStyles();
  const form = useConversionDraft(trade.draft);
  const {asset, to, currency, priced, rate, problem, change} = form;
  const {refusal, action, confirm} = useQuoteAction(trade, form);
  const pad = usePad({amount: amountField(form)}, {first: 'amount', docked});
  const lowersPad =
    useWindowDimensions().height / useTextScale() < ROOM_FOR_CARDS_AND_PAD;
  const isWrong = isMistake(problem);

  function cash(euros = '0') {
    const sum = form.inCash(euros);
    return sum === null ? '' : formatUnhidden(sum, currency);
  }
  const swap = () => change({asset: to, to: asset});
  // Choosing the other card's coin turns the conversion around.
  const choiceFor = (field, other, name) => (
    <PairChoice
      name={name}
      asset={form[field]}
      currency={currency}
      onChange={({asset: chosen}) =>
        chosen === other ? swap() : change({[field]: chosen})
      }
    />
  );

  return (
    <FormLayout {...{pad, action, lowersPad}}>
      <CoinCard
        isEditing={pad.editing !== null}
        complaint={refusal?.message}
        isWrong={isWrong}
        label="From"
        figure={
          <FigureInput
            variant="total"
            label={`Amount in ${asset}`}
            isWrong={isWrong}
            onSubmitEditing={confirm}
            {...pad.field('amount')}
          />
        }
        choice={choiceFor('asset', to, 'From')}
        worth={cash(priced?.valueEur)}>
        <Available form={form} />
      </CoinCard>
      <View style={styles.swap}>
        <IconButton
          kind="primary"
          icon="swap-vertical"
          label="Swap the two coins"
          onPress={swap}
        />
      </View>
      <CoinCard
        label="To, about"
        figure={
          <Figure
            variant="total"
            color={priced ? 'text' : 'muted'}
            text={formatUnhidden(priced?.total ?? '0', to).split(' ')[0]}
          />
        }
        choice={choiceFor('to', asset, 'To')}
        worth={cash(priced?.totalEur)}
        style={styles.well}>
        <Held asset={to} />
      </CoinCard>
      <SetAsideNote asset={asset} align="center" />
      <View>
        <ValueRow
          label="Rate"
          value={rate ? `1 ${asset} = ${formatUnitPrice(rate, to)}` : '—'}
        />
        <ValueRow
          label={`One fee (${formatRate(TRADING_FEE_RATE)})`}
          value={cash(priced?.feeEur)}
        />
      </View>
    </FormLayout>
  );
}

const SWAP_RING = 3;

const useStyles = makeStyles(({colors}) => ({
  available: {rowGap: 0, marginBottom: space.xs, maxWidth: '100%'},
  // It sits on the gap between the cards.
  swap: {
    zIndex: 1,
    alignSelf: 'center',
    marginVertical: -(size.target / 2 + SWAP_RING + space.xs),
    padding: SWAP_RING,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  well: {
    backgroundColor: colors.well,
    boxShadow: 'none',
  },
}));
