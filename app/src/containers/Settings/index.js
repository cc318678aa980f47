import {useDispatch, useSelector} from 'react-redux';
import {Button, Screen, Section, Segmented, Stack} from '../../components';
import {DisplayCurrency} from '../../components/DisplayCurrency';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {signOut} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {BiometricLock} from './BiometricLock';
import {Formats} from './Formats';
import {NotificationToggles} from './NotificationToggles';

const SCHEMES = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export default function Settings() {
  const dispatch = useDispatch();
  const {scheme} = useSelector(selectPreferences);

  return (
    <Screen title="Settings" cards>
      <DisplayCurrency />
      <Section title="Appearance">
        <Segmented
          label="Appearance"
          options={SCHEMES}
          value={scheme}
          onChange={value => dispatch(preferencesChanged({scheme: value}))}
        />
      </Section>
      <Formats />
      <NotificationToggles />
      <Section title="Security">
        <Stack>
          <BiometricLock />
          <Button
            kind="tinted"
            icon="logout"
            label="Sign out"
            onPress={() => dispatch(signOut())}
          />
          <Button
            kind="danger"
            label="Delete account"
            onPress={() => goTo('DeleteAccount')}
          />
        </Stack>
      </Section>
    </Screen>
  );
}
