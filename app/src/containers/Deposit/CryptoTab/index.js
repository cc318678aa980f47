import {CRYPTO_SYMBOLS, assetOf} from '@exchange/core/assets';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Empty, ErrorState, Loading, Notice} from '../../../components';
import {AssetChoice} from '../../../components/AssetChoice';
import {selectIsSandbox} from '../../../store/connection';
import {useDepositAddressQuery} from '../../../store/depositAddresses';
import {selectUser} from '../../../store/session';
import {makeStyles, space} from '../../../styles';
import {copyText} from '../../../utils/device/clipboard';
import {goTo} from '../../../utils/navigation';
import {AddressCard} from './AddressCard';
import {Transfers} from './Transfers';

export default function CryptoTab({asset = CRYPTO_SYMBOLS[0], onChange}) {
  const styles = useStyles();
  const [copied, setCopied] = useState();
  const isVerified = useSelector(selectUser).kycStatus === 'verified';
  // `currentData` never holds the last asset's address while the next one loads.
  const {currentData, error, isFetching, refetch} = useDepositAddressQuery(
    asset,
    {skip: !isVerified},
  );
  const target = error?.status < 500 ? undefined : currentData;

  if (!isVerified) return <VerifyFirst />;

  async function copyAddress() {
    await copyText(target.address);
    setCopied(target.address);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AssetChoice
          symbols={CRYPTO_SYMBOLS}
          value={asset}
          onChange={onChange}
        />
        {target && (
          <>
            {target.memo && <Warning asset={asset} />}
            <AddressCard
              key={asset}
              address={target.address}
              memo={target.memo}
            />
            {!target.memo && <Warning asset={asset} />}
            <Transfers key={target.address} {...target} />
          </>
        )}
        {!target &&
          (error && !isFetching ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Loading />
          ))}
      </ScrollView>
      {target && (
        <View style={styles.footer}>
          <Button
            icon={copied === target.address ? 'check' : 'content-copy'}
            label={
              copied === target.address ? 'Address copied' : 'Copy address'
            }
            onPress={copyAddress}
          />
        </View>
      )}
    </>
  );
}

function Warning({asset}) {
  const isSandbox = useSelector(selectIsSandbox);
  const {needsMemo, network} = assetOf(asset);
  const [title, risk] = needsMemo
    ? [
        `Send only ${asset}, and include the memo.`,
        'Without it we cannot match the deposit to your account.',
      ]
    : [
        `Send only ${asset}, on ${network}.`,
        'Other coins, or another network, may be lost for good.',
      ];
  return (
    <Notice tone="warning" title={title}>
      {isSandbox
        ? `${risk} No real wallet accepts this sandbox address.`
        : risk}
    </Notice>
  );
}

function VerifyFirst() {
  return (
    <ScrollView contentContainerStyle={useStyles().content}>
      <Empty
        icon="shield-account-outline"
        title="Verify your identity to deposit"
        detail="It usually takes about a minute."
        action={{label: 'Verify identity', onPress: () => goTo('Verification')}}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  content: {flexGrow: 1, padding: space.l, gap: space.m},
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
