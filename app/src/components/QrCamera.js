import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-camera-kit-no-google';
import {askForCamera} from '../utils/device/cameraPermission';

const FORMATS = ['qr'];

/**
 * Fills its parent with the rear camera, and calls `onRead` with the text of each QR code
 * that it sees. `onProblem` gets 'denied' or 'unavailable'. Both must be stable.
 */
export default function QrCamera({onRead, onProblem}) {
  const [isAllowed, setAllowed] = useState(false);
  useEffect(() => {
    askForCamera().then(
      answer => (answer === 'granted' ? setAllowed(true) : onProblem(answer)),
      () => onProblem('unavailable'),
    );
  }, [onProblem]);

  if (!isAllowed) return null;
  return (
    <Camera
      scanBarcode
      allowedBarcodeTypes={FORMATS}
      style={StyleSheet.absoluteFill}
      onReadCode={({nativeEvent}) => onRead(nativeEvent.codeStringValue)}
      onError={() => onProblem('unavailable')}
    />
  );
}
