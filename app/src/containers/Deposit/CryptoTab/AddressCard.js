import {useState} from 'react';
import {View} from 'react-native';
import {Card, CopyButton, Divided, IconButton, Text} from '../../../components';
import {QrCode} from '../../../components/QrCode';
import {makeStyles, space} from '../../../styles';

/** The address and its memo. Each has a button that puts it in the one QR code. */
export function AddressCard({address, memo}) {
  const styles = useStyles();
  const [shown, setShown] = useState('address');
  const showsMemo = shown === 'memo';
  const caption = memo
    ? 'Scan for the address, then add the memo'
    : 'Scan for the address';

  const code = (
    <View style={styles.scan}>
      <QrCode
        value={showsMemo ? memo : address}
        label={`QR code of the ${shown}`}
      />
      <Text variant="small" color="muted" align="center">
        {showsMemo ? 'Scan for the memo' : caption}
      </Text>
    </View>
  );

  // Coins sent without their memo are lost, so it must not need scrolling to.
  return (
    <Card style={styles.card}>
      <Divided>
        {!memo && code}
        <Line
          name="address"
          title="DEPOSIT ADDRESS"
          value={address}
          shown={shown}
          onShow={setShown}
        />
        {memo && (
          <Line
            name="memo"
            title="MEMO / TAG · REQUIRED"
            value={memo}
            shown={shown}
            onShow={setShown}
          />
        )}
        {memo && code}
      </Divided>
    </Card>
  );
}

function Line({name, title, value, shown, onShow}) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="caption" color="muted" style={styles.title}>
          {title}
        </Text>
        <Text
          selectable
          variant={name === 'memo' ? 'title' : 'body'}
          weight={name === 'memo' ? 'bold' : 'semibold'}>
          {value}
        </Text>
      </View>
      <IconButton
        icon="qrcode"
        label={`Show the ${name} as a QR code`}
        kind={shown === name ? 'primary' : 'tinted'}
        onPress={() => onShow(name)}
      />
      <CopyButton value={value} label={`Copy the ${name}`} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  card: {padding: 0, gap: 0},
  scan: {alignItems: 'center', padding: space.m, gap: space.xs},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    paddingLeft: space.l,
    paddingRight: space.m,
  },
  words: {flex: 1, gap: space.xxs},
  title: {letterSpacing: 0.5},
}));
