import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {makeStyles, radius, space, useTheme} from '../styles';

const SIZE = 176;

export function QrCode({value, label}) {
  const {colors} = useTheme();
  return (
    <View role="img" aria-label={label} style={useStyles().code}>
      <QRCode
        value={value}
        size={SIZE}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  // Scanners need a white margin, in the dark theme too.
  code: {
    alignSelf: 'center',
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.white,
  },
}));
