import {useLinkTo} from '@react-navigation/native';
import {
  Button,
  Card,
  Empty,
  ErrorState,
  Loading,
  Screen,
  Stack,
  Text,
} from '../../components';
import {useOutboxQuery} from '../../store/account';
import {formatDateTime} from '../../utils/dates';

// Mail is sent in the background, a moment after whatever caused it.
const POLL_MS = 3000;
const APP_LINK = /\/app(\/\S+)/;

function Message({message: {subject, text, createdAt}}) {
  const linkTo = useLinkTo();
  const path = APP_LINK.exec(text)?.[1];
  return (
    <Card>
      <Stack>
        <Text weight="semibold" heading>
          {subject}
        </Text>
        <Text variant="small" color="muted">
          {formatDateTime(createdAt)}
        </Text>
        <Text selectable>{text}</Text>
        {path && (
          <Button
            kind="tinted"
            label="Open the link"
            onPress={() => linkTo(path)}
          />
        )}
      </Stack>
    </Card>
  );
}

export default function Outbox({route}) {
  const {data, error, isLoading, refetch} = useOutboxQuery(route.params?.to, {
    pollingInterval: POLL_MS,
  });
  return (
    <Screen title="Outbox">
      {isLoading && <Loading />}
      {error && !data && <ErrorState error={error} onRetry={refetch} />}
      {data?.items.length === 0 && (
        <Empty
          icon="email-outline"
          title="No mail yet"
          detail="The sandbox sends no e-mail. What it would have sent appears here."
        />
      )}
      {data?.items.map(message => (
        <Message key={message.id} message={message} />
      ))}
    </Screen>
  );
}
