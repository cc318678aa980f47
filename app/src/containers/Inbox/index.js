import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Divider,
  Empty,
  ErrorState,
  HeaderButton,
  Loading,
  Notice,
  Screen,
  Stack,
} from '../../components';
import {List} from '../../components/List';
import {PermissionNotice} from '../../components/PermissionNotice';
import {selectIsOffline} from '../../store/connection';
import {
  selectLatestNotifications,
  useInboxInfiniteQuery,
  useMarkReadMutation,
  useUnreadCount,
} from '../../store/notifications';
import {space} from '../../styles';
import {Entry} from './Entry';

export default function Inbox() {
  const isOffline = useSelector(selectIsOffline);
  const unreadCount = useUnreadCount();
  const stored = useSelector(selectLatestNotifications);
  const inbox = useInboxInfiniteQuery();
  const [markRead, marking] = useMarkReadMutation();
  const items = useMemo(
    () => inbox.data?.pages.flatMap(page => page.items) ?? stored,
    [inbox.data, stored],
  );
  const error = (unreadCount > 0 && marking.error) || inbox.error;

  function retry() {
    if (error === marking.error) markRead();
    else if (inbox.isFetchNextPageError) inbox.fetchNextPage();
    else inbox.refetch();
  }

  let placeholder = <Loading />;
  if (error) placeholder = <ErrorState error={error} onRetry={retry} />;
  if (items) {
    placeholder = (
      <Empty
        icon="bell-outline"
        title="No notifications yet"
        detail="Orders, deposits and price alerts will show up here."
      />
    );
  }

  return (
    <Screen
      title="Notifications"
      scroll={false}
      padded={false}
      actions={
        unreadCount > 0 && (
          <HeaderButton
            icon="check-all"
            label="Mark all as read"
            onPress={() => markRead()}
          />
        )
      }>
      <List
        data={items ?? []}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <Entry notification={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack gap={space.s}>
            <PermissionNotice />
            {error && items && !isOffline && (
              <Notice tone="error" action={{label: 'Retry', onPress: retry}}>
                {error.message}
              </Notice>
            )}
          </Stack>
        }
        ListEmptyComponent={placeholder}
        onEndReached={inbox.hasNextPage ? inbox.fetchNextPage : undefined}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {padding: space.l}});
