import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ListRow, SwitchRow} from '../../components';
import {LOCK_AFTER_MINUTES} from '../../store/appLock';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {biometryName, confirmPresence} from '../../utils/device/biometrics';

export function BiometricLock() {
  const dispatch = useDispatch();
  const {biometricLock} = useSelector(selectPreferences);
  const [sensor, setSensor] = useState();

  useEffect(() => {
    biometryName().then(setSensor);
  }, []);

  // Asking first proves that the sensor can unlock, and that its owner is here.
  async function change(isOn) {
    if (
      await confirmPresence(isOn ? 'Turn on the lock' : 'Turn off the lock')
    ) {
      dispatch(preferencesChanged({biometricLock: isOn}));
    }
  }

  if (sensor === null) {
    return (
      <ListRow
        title="Biometric lock"
        detail="Needs the phone app, and a face or fingerprint set up on the phone"
      />
    );
  }
  return (
    <SwitchRow
      title="Biometric lock"
      detail={`Locks after ${LOCK_AFTER_MINUTES} minutes away, and covers your balances in the app switcher`}
      value={biometricLock}
      onChange={change}
    />
  );
}
