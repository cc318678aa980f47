import {phone} from '../phone';
import {pathOf} from './files';

const networkState = () => ({
  isConnected: phone.isOnline,
  isInternetReachable: phone.isOnline,
});

export const netInfo = {
  configure() {},
  fetch: async () => networkState(),
  refresh: async () => networkState(),
  addEventListener(listener) {
    // Like the real one, it reports the present state shortly after subscribing.
    queueMicrotask(() => listener(networkState()));
    return phone.watch('isOnline', () => listener(networkState()));
  },
};

const realFetch = global.fetch;
global.fetch = async (...args) => {
  if (!phone.isOnline) throw new TypeError('Network request failed');
  return realFetch(...args);
};

global.WebSocket = class extends global.WebSocket {
  constructor(...args) {
    super(...args);
    // Node throws on an error that nobody listens for; a phone does not.
    this.on('error', () => {});
    this.on('message', data =>
      phone.events.emit(`frame/${JSON.parse(data).type}`),
    );
    this.on(
      'close',
      phone.watch('isOnline', isOnline => isOnline || this.terminate()),
    );
    this.on(
      'close',
      phone.watch('socketsLost', () => {
        this.onmessage = this.onclose = null;
      }),
    );
    if (!phone.isOnline) this.terminate();
  }
};

// A phone's FormData reads a part given as {uri, name, type} from its files.
global.FormData = class extends global.FormData {
  append(field, value) {
    super.append(
      field,
      value.uri
        ? new File([phone.files.get(pathOf(value.uri))], value.name, {
            type: value.type,
          })
        : value,
    );
  }
};
