import {useSelector} from 'react-redux';
import {selectIsOffline} from '../store/connection';
import {Button, Notice, Row, Sheet, Text} from '.';

/**
 * Asks before ending something. `mutation` is the pair that an RTK Query hook
 * returns, and is called with `subject`. Mounting opens it.
 */
export function Confirmation({
  title,
  detail,
  label,
  mutation: [send, {error, isLoading}],
  subject,
  onClose,
  onDone = onClose,
}) {
  const isOffline = useSelector(selectIsOffline);

  async function confirm() {
    const reply = await send(subject);
    if (!reply.error) onDone();
  }

  const isTooLate = error?.status === 409;
  const footer = isTooLate ? (
    <Button label="OK" onPress={onClose} />
  ) : (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="Keep it"
        disabled={isLoading}
        onPress={onClose}
      />
      <Button
        grow
        kind="danger"
        label={label}
        loading={isLoading}
        disabled={isOffline}
        onPress={confirm}
      />
    </Row>
  );
  return (
    <Sheet {...{title, onClose, footer}} locked={isLoading}>
      {!isTooLate && <Text align="center">{detail}</Text>}
      {error && <Notice tone="error">{error.message}</Notice>}
    </Sheet>
  );
}
