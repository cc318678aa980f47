import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {View} from 'react-native';
import {Notice, Section, SwitchRow, Text} from '../../components';
import {PermissionNotice} from '../../components/PermissionNotice';
import {useUserChanges} from '../../hooks/useUserChanges';

const TITLES = {
  order: 'Orders',
  deposit: 'Deposits',
  withdrawal: 'Withdrawals',
  alert: 'Price alerts',
  kyc: 'Verification results',
  support: 'Support replies',
};

export function NotificationToggles() {
  const {user, change, error} = useUserChanges();
  const {notifications} = user;

  return (
    <Section title="Notifications">
      <Text variant="small" color="muted">
        Whatever you switch off still goes to your inbox.
      </Text>
      <PermissionNotice />
      {error && <Notice tone="error" title={error.message} />}
      <View>
        {NOTIFICATION_TYPES.map(type => (
          <SwitchRow
            key={type}
            title={TITLES[type]}
            value={notifications[type]}
            onChange={isOn =>
              change({notifications: {...notifications, [type]: isOn}})
            }
          />
        ))}
      </View>
    </Section>
  );
}
