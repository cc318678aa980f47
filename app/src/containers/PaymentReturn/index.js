import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {Loading, Screen} from '../../components';
import {orderShown} from '../../store/trade';

/** Where the provider sends the browser back. Arriving proves nothing, so it only looks up the outcome. */
export default function PaymentReturn({navigation, route}) {
  const dispatch = useDispatch();
  const {kind, id} = route.params;

  useEffect(() => {
    const routes = [{name: 'Tabs'}];
    if (kind === 'orders') dispatch(orderShown(id));
    else routes.push({name: 'Deposit', params: {id}});
    navigation.reset({index: routes.length - 1, routes});
  }, [dispatch, navigation, kind, id]);

  return (
    <Screen title="Payment">
      <Loading />
    </Screen>
  );
}
