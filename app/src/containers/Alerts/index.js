import {MAX_ACTIVE_ALERTS} from '@exchange/core/alerts';
import {pairOf} from '@exchange/core/assets';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Button,
  Divider,
  Empty,
  ErrorState,
  Loading,
  Screen,
  Stack,
  Text,
} from '../../components';
import {AlertRow} from '../../components/AlertRow';
import {AlertSheet} from '../../components/AlertSheet';
import {List} from '../../components/List';
import {PermissionNotice} from '../../components/PermissionNotice';
import {useAlerts} from '../../hooks/useAlerts';
import {selectIsOffline} from '../../store/connection';
import {selectDisplayCurrency} from '../../store/session';
import {space} from '../../styles';

export default function Alerts() {
  const currency = useSelector(selectDisplayCurrency);
  const isOffline = useSelector(selectIsOffline);
  const [editing, setEditing] = useState(null);
  const pair = pairOf('BTC', currency);
  return (
    <Screen
      title="Alerts"
      bell
      scroll={false}
      padded={false}
      footer={
        <Button
          label="New alert"
          icon="bell-plus-outline"
          disabled={isOffline}
          onPress={() => setEditing({pair})}
        />
      }>
      <AlertList onEdit={setEditing} />
      {editing && (
        <AlertSheet alert={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

function AlertList({onEdit}) {
  const {alerts, error, refetch, hasNextPage, fetchNextPage} = useAlerts();
  if (!alerts) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  }
  const activeCount = alerts.filter(({active}) => active).length;
  return (
    <List
      data={alerts}
      keyExtractor={({id}) => id}
      renderItem={({item}) => <AlertRow alert={item} onPress={onEdit} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Stack gap={space.m}>
          <PermissionNotice />
          {alerts.length > 0 && (
            <Text variant="small" color="muted">
              {activeCount} of {MAX_ACTIVE_ALERTS} active
            </Text>
          )}
        </Stack>
      }
      ListEmptyComponent={
        <Empty
          icon="bell-ring-outline"
          title="No price alerts yet"
          detail="Choose a price or a percentage, and we will tell you when an asset gets there."
        />
      }
      onEndReached={hasNextPage ? fetchNextPage : undefined}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({list: {padding: space.l}});
