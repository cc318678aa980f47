import {useSelector} from 'react-redux';
import {Button, Loading, Notice, Screen} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {Summary} from './Summary';

/** Stands in for the form, so that nobody sends the same money twice. No `draft` while checking. */
export function Unanswered({draft, failure, onCheck}) {
  const offline = useSelector(selectIsOffline);
  return (
    <Screen
      title="Withdraw"
      footer={
        <Button
          label="Retry"
          loading={!draft}
          disabled={offline}
          onPress={onCheck}
        />
      }>
      {draft ? (
        <>
          <Notice tone="warning" title="This withdrawal got no answer">
            It may have gone through. Retry finds out, and never sends it twice.
          </Notice>
          <Summary of={draft} />
          {failure && <Notice tone="error">{failure}</Notice>}
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
