import {useDispatch} from 'react-redux';
import {notificationOpened} from '../store/notifications';
import {goToSubject} from '../utils/notificationSubjects';

/** `open(notification)` goes to what it is about, and marks it as read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  return notification => {
    dispatch(notificationOpened(notification));
    goToSubject(notification);
  };
}
