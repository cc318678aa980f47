import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectUser, updateUser} from '../store/session';

/**
 * For switches that edit the user. `user` shows a change at once, and goes
 * back with an `error` if the server does not take it.
 */
export function useUserChanges() {
  const dispatch = useDispatch();
  const saved = useSelector(selectUser);
  const [saving, setSaving] = useState(null);
  const [error, setError] = useState(null);

  async function change(changes) {
    setSaving(changes);
    setError(null);
    await dispatch(updateUser(changes)).catch(setError);
    setSaving(latest => (latest === changes ? null : latest));
  }

  return {user: {...saved, ...saving}, change, error};
}
