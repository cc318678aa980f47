import {Button, ErrorState, Loading, Text} from '../../components';
import {useTicketsInfiniteQuery} from '../../store/support';
import {SupportAddress} from './SupportAddress';
import {Ticket} from './Ticket';
import {TicketForm} from './TicketForm';

/** The ticket that a notification was about comes first. */
export function Messages({wantedId}) {
  const query = useTicketsInfiniteQuery();
  const tickets = query.data?.pages.flatMap(({items}) => items) ?? [];
  const wanted = tickets.find(({id}) => id === wantedId);
  const others = tickets.filter(ticket => ticket !== wanted);
  return (
    <>
      {wanted && <Ticket key={wanted.id} ticket={wanted} />}
      <Text variant="section" heading>
        New message
      </Text>
      <TicketForm />
      <SupportAddress label="Or e-mail" />
      {(!wanted || others.length > 0) && (
        <Tickets tickets={others} query={query} />
      )}
    </>
  );
}

function Tickets({tickets, query}) {
  const {data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage} =
    query;
  return (
    <>
      <Text variant="section" heading>
        Your tickets
      </Text>
      {tickets.map(ticket => (
        <Ticket key={ticket.id} ticket={ticket} />
      ))}
      {data && tickets.length === 0 && (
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
