import {request} from '../api';
import {
  notificationPermission,
  requestNotificationPermission,
} from '../device/notificationPermission';
import {devicePlatform} from '../device/platform';

/**
 * A PushChannel is `register(token)`, `onMessage(handler)` and
 * `permissionState()`. This one needs no vendor: messages from the backend's
 * socket are handed to `raise`, so they arrive only while the app is open.
 */
export function createLocalPushChannel() {
  const handlers = new Set();

  async function register(token) {
    const platform = devicePlatform();
    await request({
      url: '/device-tokens',
      method: 'POST',
      data: {token, platform},
    });
    // Browsers ignore or punish a request that no tap led to.
    if (platform === 'web') return;
    if ((await notificationPermission()) === 'undetermined') {
      // iOS rejects on any fault of its own. Banners do not need the permission.
      await Promise.allSettled([requestNotificationPermission()]);
    }
  }

  /** Returns the function that stops listening. */
  function onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  return {
    register,
    onMessage,
    permissionState: notificationPermission,
    raise: message => handlers.forEach(handler => handler(message)),
  };
}
