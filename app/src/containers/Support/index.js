import {useSelector} from 'react-redux';
import {Button, HeaderTabs, Screen} from '../../components';
import {selectIsSignedIn} from '../../store/session';
import {HelpPage} from './HelpPage';
import {Messages} from './Messages';
import {SignedOut} from './SignedOut';

const TABS = [
  {value: 'help', label: 'Help'},
  {value: 'messages', label: 'Messages'},
];

export default function Support({navigation, route}) {
  const tab = route.params?.tab === 'messages' ? 'messages' : 'help';
  const showTab = value => navigation.setParams({tab: value});
  const showsMessages = tab === 'messages';
  const Contact = useSelector(selectIsSignedIn) ? Messages : SignedOut;
  return (
    <Screen
      title="Support"
      header={
        <HeaderTabs
          label="Support"
          options={TABS}
          value={tab}
          onChange={showTab}
        />
      }
      scroll={showsMessages}
      padded={showsMessages}
      footer={
        !showsMessages && (
          <Button
            label="Send us a message"
            onPress={() => showTab('messages')}
          />
        )
      }>
      {showsMessages ? (
        <Contact wantedId={route.params?.ticket} />
      ) : (
        <HelpPage />
      )}
    </Screen>
  );
}
