import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {Fragment} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Divider, Section, SwitchRow, Text} from '../../components';
import {PermissionNotice} from '../../components/PermissionNotice';
import {UnsavedChange} from '../../components/UnsavedChange';
import {changeUser, selectChangedUser} from '../../store/userChanges';

const TITLES = {
  order: 'Orders',
  deposit: 'Deposits',
  withdrawal: 'Withdrawals',
  alert: 'Price alerts',
  kyc: 'Verification results',
  support: 'Support replies',
};

export function NotificationToggles() {
  const dispatch = useDispatch();
  const {notifications, email, emailConfirmed} = useSelector(selectChangedUser);
  const toggle = (name, value) =>
    dispatch(changeUser({field: 'notifications', name, value}));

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
            <UnsavedChange field="notifications" name={type} />
          </Fragment>
        ))}
        <Divider />
        <SwitchRow
          title="Also by e-mail"
          detail={`Alerts, orders at a price and repeating buys, to ${email}${emailConfirmed ? '' : ' once you confirm it'}`}
          value={notifications.email ?? true}
          onChange={isOn => toggle('email', isOn)}
        />
        <UnsavedChange field="notifications" name="email" />
      </View>
    </Section>
  );
}
