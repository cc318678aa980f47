import {View} from 'react-native';
import {makeStyles, radius, space} from '../../../styles';

/** The outline around a figure that can be typed, and what belongs with it. */
export function FieldCard({isEditing, isWrong, style, ...props}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isEditing && styles.editing,
        isWrong && styles.wrong,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.field,
    boxShadow: `inset 0 0 0 1px ${colors.hairline}`,
  },
  editing: {boxShadow: `inset 0 0 0 1.5px ${colors.link}`},
  wrong: {boxShadow: `inset 0 0 0 1.5px ${colors.loss}`},
}));
