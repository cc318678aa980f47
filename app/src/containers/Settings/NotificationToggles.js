import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {Fragment, useState} from 'react';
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
  const [lastChanged, setLastChanged] = useState();

  function toggle(type, isOn) {
    setLastChanged(type);
    change({notifications: {...notifications, [type]: isOn}});
  }

  return (
    <Section title="Notifications">
      <Text variant="small" color="muted">
        Whatever you switch off still goes to your inbox.
      </Text>
      <PermissionNotice />
      <View>
        {NOTIFICATION_TYPES.map(type => (
          <Fragment key={type}>
            <SwitchRow
              title={TITLES[type]}
              value={notifications[type]}
              onChange={isOn => toggle(type, isOn)}
            />
            {error && type === lastChanged && (
              <Notice tone="error" title="Not saved">
                {error.message}
              </Notice>
            )}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}
