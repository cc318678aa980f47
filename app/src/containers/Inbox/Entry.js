import {restyle} from '@exchange/core/figuresInText';
import {View} from 'react-native';
import {IconDisc, ListRow, Text} from '../../components';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePrint} from '../../hooks/usePrint';
import {makeStyles, radius, space} from '../../styles';
import {formatDateTime} from '../../utils/dates';
import {iconOf} from '../../utils/notificationSubjects';

export function Entry({notification}) {
  const styles = useStyles();
  const open = useOpenNotification();
  const body = usePrint().notification(notification);
  const {read, createdAt} = notification;
  const title = restyle(notification.title);
  const time = formatDateTime(createdAt);
  return (
    <ListRow
      label={`${read ? '' : 'Unread: '}${title}. ${body} ${time}`}
      onPress={() => open(notification)}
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
