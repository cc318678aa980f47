import {useSelector} from 'react-redux';
import {
  Button,
  ErrorState,
  IconDisc,
  ListRow,
  Loading,
  Notice,
  Section,
  Stack,
} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {useDevicesQuery, useEndSignInMutation} from '../../store/security';
import {formatDateTime} from '../../utils/dates';

export function Devices() {
  const {data: devices, error, refetch} = useDevicesQuery();
  const [endSignIn, ending] = useEndSignInMutation();
  const isOffline = useSelector(selectIsOffline);

  const ends = id => ({
    disabled: isOffline || ending.isLoading,
    loading: ending.isLoading && ending.originalArgs === id,
    onPress: () => endSignIn(id),
  });

  return (
    <Section title="Signed-in devices">
      {!devices &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />)}
      {devices?.map(({id, current, device, lastSeenAt}) => (
        <ListRow
          key={id}
          left={<IconDisc name="cellphone-link" />}
          title={device}
          detail={
            current ? 'This device' : `Last seen ${formatDateTime(lastSeenAt)}`
          }
          right={
            !current && <Button kind="text" label="Sign out" {...ends(id)} />
          }
        />
      ))}
      <Stack>
        {/* A sign-in that is not found has ended already. */}
        {ending.error && ending.error.status !== 404 && (
          <Notice tone="error">{ending.error.message}</Notice>
        )}
        {devices?.length > 2 && (
          <Button
            kind="tinted"
            label="Sign out all other devices"
            {...ends()}
          />
        )}
      </Stack>
    </Section>
  );
}
