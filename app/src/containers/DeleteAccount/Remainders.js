import {useState} from 'react';
import {Button, Card, Sheet, Stack, Text} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {usePrint} from '../../hooks/usePrint';
import {useServerForm} from '../../hooks/useServerForm';
import {useGiveUpRemaindersMutation} from '../../store/account';
import {formatUnhidden} from '../../utils/amounts';

const listOf = (balances, format) =>
  balances.map(({available, asset}) => format(available, asset)).join(' and ');

/** Offers to give up cash that is too little to spend. Deleting the account stays a step of its own. */
export function Remainders({balances}) {
  const print = usePrint();
  const [isAsking, setAsking] = useState(false);
  return (
    <Card>
      <Stack>
        <Text color="muted">
          {`${listOf(balances, print.amount)} is too little for an order. If you have nowhere to withdraw it to, you can give it up.`}
        </Text>
        <Button
          kind="tinted"
          label="Give up the remainder"
          onPress={() => setAsking(true)}
        />
      </Stack>
      {isAsking && (
        <GiveUpSheet balances={balances} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}

function GiveUpSheet({balances, onClose}) {
  const [giveUp] = useGiveUpRemaindersMutation();
  const form = useServerForm({}, async () => {
    await giveUp(balances.map(({asset}) => asset)).unwrap();
    onClose();
  });
  const sums = listOf(balances, formatUnhidden);
  const footer = (
    <>
      <SubmitButton form={form} kind="danger" label={`Give up ${sums}`} />
      <Button
        kind="tinted"
        label="Keep it"
        disabled={form.isSubmitting}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      title="Give up the remainder?"
      locked={form.isSubmitting}
      footer={footer}
      onClose={onClose}>
      <Text>
        {`${sums} goes to the exchange, and you get nothing for it. This cannot be undone. Your account stays open until you delete it.`}
      </Text>
    </Sheet>
  );
}
