import {useEffect, useState} from 'react';
import {biometricState} from '../store/withdrawals';

/** `{sensor, isEnrolled}` and its setter. Until the answer comes, and if it fails, there is no sensor. */
export function useBiometricApproval() {
  const [state, setState] = useState({});
  useEffect(() => {
    biometricState().then(setState, () => setState({}));
  }, []);
  return [state, setState];
}
