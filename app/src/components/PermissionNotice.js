import {useSelector} from 'react-redux';
import {Notice} from '.';
import {selectIsPermissionDenied} from '../store/notifications';
import {CAN_OPEN_SETTINGS, openSettings} from '../utils/device/settings';

/** Shown only while the device refuses notifications. */
export function PermissionNotice() {
  if (!useSelector(selectIsPermissionDenied)) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      action={
        CAN_OPEN_SETTINGS
          ? {label: 'Open settings', onPress: openSettings}
          : undefined
      }>
      {CAN_OPEN_SETTINGS
        ? 'Alerts still appear in your inbox.'
        : 'Alerts still appear in your inbox. Allow notifications in your browser’s settings for this site.'}
    </Notice>
  );
}
