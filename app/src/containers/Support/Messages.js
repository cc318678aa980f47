import {
  Button,
  Card,
  ErrorState,
  Loading,
  Text,
  ValueRow,
} from '../../components';
import {
  useSupportContactQuery,
  useTicketsInfiniteQuery,
} from '../../store/support';
import {Ticket} from './Ticket';
import {TicketForm} from './TicketForm';

export function Messages() {
  const {data: contact} = useSupportContactQuery();
  return (
    <>
      <Text variant="section" heading>
        New message
      </Text>
      <TicketForm />
      {contact && (
        <Card>
          <ValueRow copy label="Or e-mail" value={contact.email} />
        </Card>
      )}
      <Tickets />
    </>
  );
}

function Tickets() {
  const {data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage} =
    useTicketsInfiniteQuery();
  const tickets = data?.pages.flatMap(({items}) => items);
  return (
    <>
      <Text variant="section" heading>
        Your tickets
      </Text>
      {tickets?.map(ticket => (
        <Ticket key={ticket.id} ticket={ticket} />
      ))}
      {tickets?.length === 0 && (
        <Text color="muted">
          Messages that you send, and our answers, appear here.
        </Text>
      )}
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        !data && <Loading />
      )}
      {hasNextPage && (
        <Button
          kind="text"
          label="Show older tickets"
          loading={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </>
  );
}
