import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Screen} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {useSavedRequest} from '../../hooks/useSavedRequest';
import {withdrawalLearned} from '../../store/withdrawals';
import {ConfirmSheet} from './ConfirmSheet';
import {Result} from './Result';
import {Unanswered} from './Unanswered';
import {useWithdrawForm} from './useWithdrawForm';
import {WithdrawForm} from './WithdrawForm';

/** The sheet stays open only for what can be put right in it. */
const FIXED_IN_SHEET = ['confirmation_failed', 'code_required', 'rate_limited'];

/** The result has an address, so that a reload cannot look as if nothing was sent. */
export default function Withdraw({navigation, route}) {
  const dispatch = useDispatch();
  const {id, asset} = route.params ?? {};

  function show(withdrawal) {
    dispatch(withdrawalLearned(withdrawal));
    navigation.setParams({id: withdrawal.id});
  }

  return id ? (
    <Result id={id} />
  ) : (
    <NewWithdrawal asset={asset} onMade={show} />
  );
}

/** The form, then its confirmation. A withdrawal with no answer comes before both. */
function NewWithdrawal({asset, onMade}) {
  const request = useSavedRequest('withdrawal');
  const [draft, setDraft] = useState();
  const form = useWithdrawForm(asset, setDraft);
  const edit = () => setDraft(undefined);

  async function send(secrets) {
    try {
      onMade(await request.send({url: '/withdrawals', body: draft, secrets}));
    } catch (error) {
      if (FIXED_IN_SHEET.includes(error.code)) {
        await request.discard();
        throw error;
      }
      edit();
      form.refreshLimits();
      form.showRefusal(error);
    }
  }

  /** Needs no password: the server shows the withdrawal, or makes sure it never happens. */
  async function check() {
    const {body} = request.unanswered;
    try {
      onMade(await request.resend({checkOnly: true}));
    } catch (error) {
      if (error.code === 'withdrawal_not_received') form.restore(body);
      form.showRefusal(error);
    }
  }

  if (request.unanswered || (request.sending && !draft)) {
    return (
      <Unanswered
        draft={request.unanswered?.body}
        failure={form.failure}
        onCheck={check}
      />
    );
  }
  return (
    <Screen
      title="Withdraw"
      footer={
        <SubmitButton
          form={form}
          label="Review withdrawal"
          disabled={!form.isReady}
        />
      }>
      <WithdrawForm form={form} />
      {draft && <ConfirmSheet draft={draft} onSend={send} onClose={edit} />}
    </Screen>
  );
}
