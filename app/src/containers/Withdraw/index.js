import {useState} from 'react';
import {Screen} from '../../components';
import {useSavedRequest} from '../../hooks/useSavedRequest';
import {ConfirmSheet} from './ConfirmSheet';
import {FormActions, WithdrawForm} from './WithdrawForm';
import {Result} from './Result';
import {Unanswered} from './Unanswered';
import {useWithdrawForm} from './useWithdrawForm';

/** Form, confirmation, result. A withdrawal with no answer comes before them all. */
export default function Withdraw({route}) {
  const request = useSavedRequest('withdrawal');
  const form = useWithdrawForm(route.params?.asset);
  const [withdrawal, setWithdrawal] = useState();

  async function send(body, secrets) {
    try {
      setWithdrawal(await request.send({url: '/withdrawals', body, secrets}));
    } catch (error) {
      // The sheet stays open only for what can be put right in it.
      if (['confirmation_failed', 'rate_limited'].includes(error.code)) {
        await request.discard();
        throw error;
      }
      form.showRefusal(error);
    }
  }

  /** Needs no password: the server shows the withdrawal, or makes sure it never happens. */
  async function check() {
    const {body} = request.unanswered;
    try {
      setWithdrawal(await request.resend({checkOnly: true}));
    } catch (error) {
      if (error.code === 'withdrawal_not_received') form.restore(body);
      form.showRefusal(error);
    }
  }

  if (withdrawal) return <Result first={withdrawal} />;
  if (request.unanswered || (request.sending && !form.draft)) {
    return <Unanswered draft={request.unanswered?.body} onCheck={check} />;
  }
  return (
    <Screen title="Withdraw" footer={<FormActions form={form} />}>
      <WithdrawForm form={form} />
      {form.draft && (
        <ConfirmSheet draft={form.draft} onSend={send} onClose={form.edit} />
      )}
    </Screen>
  );
}
