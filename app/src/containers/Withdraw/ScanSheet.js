import {parseAddress} from '@exchange/core/addresses';
import {useState} from 'react';
import {View} from 'react-native';
import {Notice, Sheet, Text} from '../../components';
import {onDemand} from '../../components/onDemand';
import {useStableCallback} from '../../hooks/useStableCallback';
import {makeStyles, radius} from '../../styles';
import {CAN_OPEN_SETTINGS, openSettings} from '../../utils/device/settings';

const QrCamera = onDemand(() => import('../../components/QrCamera'));

const PROBLEMS = {
  denied: {
    title: 'The camera is not allowed',
    children: `Allow it in your ${CAN_OPEN_SETTINGS ? 'settings' : 'browser’s settings for this site'}, or paste the address instead.`,
    action: CAN_OPEN_SETTINGS
      ? {label: 'Open settings', onPress: openSettings}
      : undefined,
  },
  unavailable: {
    title: 'No camera could be opened',
    children: 'Paste the address instead.',
  },
};

/** Keeps looking until it sees an address, or a payment link, for this asset. */
export function ScanSheet({asset, onRead, onClose}) {
  const styles = useStyles();
  const [problem, setProblem] = useState();
  const [misread, setMisread] = useState();
  const read = useStableCallback(text => {
    const {error} = parseAddress(text, asset);
    setMisread(error);
    if (error) return;
    onRead(text);
    onClose();
  });

  return (
    <Sheet title="Scan a QR code" onClose={onClose}>
      {problem ? (
        <Notice tone="warning" {...PROBLEMS[problem]} />
      ) : (
        <>
          <View style={styles.viewfinder}>
            <QrCamera onRead={read} onProblem={setProblem} />
          </View>
          {misread ? (
            <Notice tone="error">{misread}</Notice>
          ) : (
            <Text color="muted" align="center">
              {`Point the camera at the recipient’s ${asset} code.`}
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({colors}) => ({
  viewfinder: {
    height: 280,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
}));
