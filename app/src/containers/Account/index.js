import {ACCOUNT_FROZEN} from '@exchange/core/accounts';
import {countryOf} from '@exchange/core/countries';
import {useSelector} from 'react-redux';
import {
  IconDisc,
  ListRow,
  Notice,
  Screen,
  Section,
  Stack,
  StatusLabel,
  Text,
} from '../../components';
import {DisplayCurrency} from '../../components/DisplayCurrency';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useAccountGate} from '../../hooks/useAccountGate';
import {selectIsSandbox} from '../../store/connection';
import {TRIAL_PASSWORD, selectIsTrial, selectUser} from '../../store/session';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';

const Link = ({icon, ...row}) => (
  <ListRow chevron left={<IconDisc name={icon} />} {...row} />
);

export default function Account() {
  const user = useSelector(selectUser);
  const isSandbox = useSelector(selectIsSandbox);
  const isTrial = useSelector(selectIsTrial);
  const {offline, guard} = useAccountGate();

  const hero = (
    <Stack gap={space.xs}>
      <Text selectable variant="section" color="onBar">
        {user.email}
      </Text>
      <Text color="onBarMuted">{countryOf(user.country).name}</Text>
    </Stack>
  );

  return (
    <Screen title="Account" bell hero={hero} cards>
      {user.frozen && <Notice tone="error" title={ACCOUNT_FROZEN.message} />}
      {isTrial && (
        <Notice icon="flask-outline" title="This is a trial account">
          {`Its password is ${TRIAL_PASSWORD}. Note the address above to sign in again.`}
        </Notice>
      )}
      <DisplayCurrency />
      <Section title="Your account">
        <Link
          icon="card-account-details-outline"
          title="Verification"
          right={<StatusLabel status={user.kycStatus} />}
          onPress={() => goTo('Verification')}
        />
        <Link
          icon="tray-arrow-up"
          title="Withdraw"
          detail={
            offline
              ? 'Not available offline'
              : 'Coins to a wallet, or cash to your e-wallet'
          }
          disabled={offline}
          onPress={guard(() => goTo('Withdraw'))}
        />
        <Link
          icon="file-document-outline"
          title="Statement"
          detail="Every movement, as a spreadsheet"
          onPress={() => goTo('Statement')}
        />
        <Link
          icon="calculator-variant-outline"
          title="Tax report"
          detail="Your gains for each tax year"
          onPress={() => goTo('Tax')}
        />
        <Link
          icon="shield-lock-outline"
          title="Security"
          detail="Two-step verification, password and devices"
          onPress={() => goTo('Security')}
        />
        <Link
          icon="percent-outline"
          title="Fees"
          detail="What trading and withdrawing cost"
          onPress={() => goTo('Fees')}
        />
        <Link
          icon="cog-outline"
          title="Settings"
          detail="Notifications, appearance and sign-out"
          onPress={() => goTo('Settings')}
        />
        <Link
          icon="lifebuoy"
          title="Support"
          detail="Help, and your messages to us"
          onPress={() => goTo('Support')}
        />
        <Link
          icon="folder-account-outline"
          title="Your data"
          detail="Download what we keep about you"
          onPress={() => goTo('YourData')}
        />
        <Link
          icon="scale-balance"
          title="Legal"
          detail="Terms, privacy, risks and who we are"
          onPress={() => goTo('Legal')}
        />
        {isSandbox && (
          <Link
            icon="email-outline"
            title="Sandbox outbox"
            detail="The e-mails that we would have sent"
            onPress={() => goTo('Outbox', {to: user.email})}
          />
        )}
      </Section>
      <UnconfirmedEmail />
    </Screen>
  );
}
