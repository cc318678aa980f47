import {useSelector} from 'react-redux';
import {selectIsSandbox} from '../store/connection';
import {goTo} from '../utils/navigation';
import {Button} from './Button';

/** Leads to the mail that a sandbox would have sent `to` an address. */
export const OutboxButton = ({to, kind = 'tinted'}) =>
  useSelector(selectIsSandbox) && (
    <Button
      kind={kind}
      label="Open the sandbox outbox"
      onPress={() => goTo('Outbox', {to})}
    />
  );
