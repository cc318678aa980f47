import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconDisc, ListRow, Text} from '../../components';
import {makeStyles, radius, space} from '../../styles';
import {formatDateTime} from '../../utils/dates';
import {iconOf, openSubject} from './subjects';

export function Entry({notification}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {title, body, read, createdAt} = notification;
  const time = formatDateTime(createdAt);
  return (
    <ListRow
      label={`${read ? '' : 'Unread: '}${title}. ${body} ${time}`}
      onPress={() => dispatch(openSubject(notification))}
      style={styles.entry}
      left={
        <IconDisc
          name={iconOf(notification)}
          color={read ? 'muted' : 'link'}
          fill={read ? 'well' : 'tint'}
        />
      }
      title={<Text weight={read ? 'regular' : 'bold'}>{title}</Text>}
      detail={
        <>
          <Text
            variant="label"
            weight="regular"
            color={read ? 'muted' : 'text'}>
            {body}
          </Text>
          <Text variant="small" color="muted">
            {time}
          </Text>
        </>
      }
      right={!read && <View style={styles.dot} />}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  entry: {paddingVertical: space.m},
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
}));
