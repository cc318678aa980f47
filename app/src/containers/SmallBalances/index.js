import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button, Notice, Outcome, Screen} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useSavedRequest} from '../../hooks/useSavedRequest';
import {fetchPortfolio} from '../../store/portfolio';
import {isRefusal} from '../../utils/api';
import {goBack} from '../../utils/navigation';
import {Line, Totals} from './Lines';
import {Preview} from './Preview';

function Converted({sweep: {items, currency}}) {
  return (
    <Screen
      title="Small balances"
      footer={<Button label="Done" onPress={goBack} />}>
      <Outcome mood="good" title={`Converted to ${currency}`} />
      <View>
        {items.map(item => (
          <Line key={item.asset} item={item} currency={currency} />
        ))}
      </View>
      <Totals label="You received" items={items} currency={currency} />
    </Screen>
  );
}

export default function SmallBalances({route}) {
  const dispatch = useDispatch();
  const {offline} = useAccountGate();
  const {unanswered, sending, send, resend} = useSavedRequest('sweep');
  const [sweep, setSweep] = useState();
  const [failure, setFailure] = useState();

  async function follow(reply) {
    setFailure(undefined);
    try {
      setSweep(await reply);
    } catch (error) {
      if (isRefusal(error)) setFailure(error.message);
    }
    // Frames normally bring the balances, but the socket may be down.
    await Promise.allSettled([dispatch(fetchPortfolio())]);
  }

  if (sweep) return <Converted sweep={sweep} />;
  if (unanswered) {
    return (
      <Screen
        title="Small balances"
        footer={
          <Button
            label="Retry"
            disabled={offline}
            onPress={() => follow(resend())}
          />
        }>
        <Notice tone="warning" title="This conversion got no answer">
          It may have gone through. If not, Retry converts it now, and never
          twice.
        </Notice>
      </Screen>
    );
  }
  return (
    <Preview
      wanted={route.params?.currency}
      onConvert={body => follow(send({url: '/sweeps', body}))}
      isConverting={sending}
      failure={failure}
    />
  );
}
