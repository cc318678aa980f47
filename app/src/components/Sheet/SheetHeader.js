import {View} from 'react-native';
import {makeStyles, radius, size, space} from '../../styles';
import {IconButton} from '../Button';
import {Text} from '../Text';

export function Handle() {
  return <View style={useStyles().handle} />;
}

export function SheetHeader({title, onBack, onClose, locked, alignLeft}) {
  const styles = useStyles();
  const back = onBack && (
    <IconButton
      kind="well"
      icon="arrow-left"
      label="Back"
      disabled={locked}
      onPress={() => onBack()}
    />
  );
  return (
    <View style={styles.header}>
      {back || <View style={alignLeft ? styles.indent : styles.spacer} />}
      <Text
        variant="section"
        heading
        modest
        align={alignLeft ? 'left' : 'center'}
        style={styles.title}>
        {title}
      </Text>
      <IconButton
        kind="well"
        icon="close"
        label="Close"
        disabled={locked}
        onPress={() => onClose()}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
  },
  spacer: {width: size.target},
  indent: {width: space.xs},
  title: {flex: 1},
}));
