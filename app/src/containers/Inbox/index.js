import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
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
  fetchNotifications,
  fetchOlderNotifications,
  markRead,
  selectInbox,
  useUnreadCount,
} from '../../store/notifications';
import {space} from '../../styles';
import {Entry} from './Entry';

export default function Inbox() {
  const dispatch = useDispatch();
  const {items, nextCursor, isLoaded} = useSelector(selectInbox);
  const isOffline = useSelector(selectIsOffline);
  const unreadCount = useUnreadCount();
  const [failure, setFailure] = useState();

  const run = useCallback(
    thunk =>
      dispatch(thunk).then(
        () => setFailure(undefined),
        error => setFailure({error, thunk}),
      ),
    [dispatch],
  );
  const retry = () => run(failure.thunk);

  useEffect(() => {
    run(fetchNotifications());
  }, [run]);

  let placeholder = <Loading />;
  if (failure)
    placeholder = <ErrorState error={failure.error} onRetry={retry} />;
  if (isLoaded) {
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
            onPress={() => run(markRead())}
          />
        )
      }>
      <List
        data={items}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <Entry notification={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack gap={space.s}>
            <PermissionNotice />
            {failure && isLoaded && !isOffline && (
              <Notice tone="error" action={{label: 'Retry', onPress: retry}}>
                {failure.error.message}
              </Notice>
            )}
          </Stack>
        }
        ListEmptyComponent={placeholder}
        onEndReached={
          nextCursor ? () => run(fetchOlderNotifications()) : undefined
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {padding: space.l}});
