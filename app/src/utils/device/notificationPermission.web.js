// Safari on an iPhone has no Notification until the page is added to the home screen. The app's
// own banners are all there is to show then, and they need no permission.
const IS_SUPPORTED = 'Notification' in window;

export async function notificationPermission() {
  if (!IS_SUPPORTED) return 'granted';
  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

export async function requestNotificationPermission() {
  if (IS_SUPPORTED) await Notification.requestPermission();
  return notificationPermission();
}
