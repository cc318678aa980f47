import {useDispatch, useSelector} from 'react-redux';
import {changeUser, selectFailedChange} from '../store/userChanges';
import {Notice} from './Notice';

/** Explains a switch or a star that has gone back because it could not be saved. */
export function UnsavedChange({field, name, title = 'Not saved'}) {
  const dispatch = useDispatch();
  const failure = useSelector(state => selectFailedChange(state, field));
  if (!failure || (name && name !== failure.change.name)) return null;
  const retry = () => dispatch(changeUser(failure.change));
  return (
    <Notice
      tone="error"
      title={title}
      action={{label: 'Retry', onPress: retry}}>
      {failure.message}
    </Notice>
  );
}
