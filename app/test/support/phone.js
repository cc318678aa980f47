import {EventEmitter, once} from 'node:events';
import {setImmediate} from 'node:timers/promises';

const freshPhone = () => ({
  isOnline: true,
  appState: 'active',
  clockAheadMs: 0,
  locale: 'en-GB',
  keychain: new Map(),
  clipboard: '',
  /** What the sensor does when asked: 'accept', 'cancel', 'fail' or 'absent'. */
  biometrics: 'accept',
  biometricKey: undefined,
  /** 'granted', 'denied' (not asked yet, and the user will agree) or 'blocked'. */
  permissions: {camera: 'granted', notifications: 'granted'},
  /** What asking for notifications rejects with, as iOS does on any system error. */
  notificationError: undefined,
  /** The pictures that the next picks return. With none left, the user cancels. */
  photos: [],
  isGalleryClosing: false,
  /** The app's own files, by path. */
  files: new Map(),
  /** What the user does with the share sheet: 'save' or 'dismiss'. */
  shareSheet: 'save',
  shareSheetsShown: 0,
  sharedFiles: [],
  settingsOpened: false,
});

/** The state behind the stand-ins for native modules. Tests read it and set it. */
export const phone = {
  ...freshPhone(),
  events: new EventEmitter().setMaxListeners(0),

  reset: () => Object.assign(phone, freshPhone()),
  goOffline: () => change('isOnline', false),
  goOnline: () => change('isOnline', true),
  /** The open sockets deliver nothing more, not even their end. */
  loseSockets: () => phone.events.emit('socketsLost'),
  /** Resolves once a socket delivers a frame of this type. */
  nextFrame: type => once(phone.events, `frame/${type}`),

  /** Puts the app in the background, runs `meanwhile`, moves the clock on and brings it back. */
  async leaveFor(ms, meanwhile = () => {}) {
    await change('appState', 'background');
    await meanwhile();
    phone.clockAheadMs += ms;
    await change('appState', 'active');
  },

  /** Calls `listener` when a field changes; returns its undoing. */
  watch(field, listener) {
    phone.events.on(field, listener);
    return () => phone.events.off(field, listener);
  },
};

async function change(field, value) {
  phone[field] = value;
  phone.events.emit(field, value);
  await setImmediate();
}
