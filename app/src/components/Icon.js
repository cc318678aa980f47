import MaterialIcon from '@react-native-vector-icons/material-design-icons';
import {View} from 'react-native';
import {makeStyles, radius, size as sizes, useTheme} from '../styles';

/** Decoration only: the control around an icon carries the label. */
export function Icon({name, size = sizes.icon, color = 'text', style}) {
  const {colors} = useTheme();
  return (
    <MaterialIcon
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export function IconDisc({name, size = sizes.disc, color = 'link', fill}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const shape = {width: size, height: size};
  return (
    <View
      style={[styles.disc, shape, {backgroundColor: colors[fill ?? 'tint']}]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
