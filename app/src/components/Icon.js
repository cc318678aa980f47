import MaterialIcon from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, size as sizes, useTheme} from '../styles';

/** Decoration only: the control around an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  style,
}) {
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
});

/** A filled circle around an icon or a mark. */
export const Disc = ({size, fill, children}) => (
  <View
    aria-hidden
    style={[styles.disc, {width: size, height: size, backgroundColor: fill}]}>
    {children}
  </View>
);

export function IconDisc({
  name,
  size = sizes.disc,
  color = 'link',
  fill = 'tint',
}) {
  const {colors} = useTheme();
  return (
    <Disc size={size} fill={colors[fill]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
