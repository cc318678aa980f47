import {emailProblem} from '@exchange/core/accounts';
import {useDispatch, useSelector} from 'react-redux';
import {formDraftChanged, selectFormDraft} from '../store/session';
import {FormField} from './FormField';

/** The address last typed on any screen, so that the next need not ask again. */
export const useTypedEmail = () =>
  useSelector(state => selectFormDraft(state, 'email') ?? '');

export function EmailField(props) {
  const dispatch = useDispatch();
  const onChange = ({target}) =>
    dispatch(formDraftChanged('email', target.value));
  return (
    <FormField
      label="E-mail"
      problem={emailProblem}
      rules={{onChange}}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
