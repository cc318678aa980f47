import {longRequest} from './longRequest';

/** Hermes has no TextDecoder, and a refusal is short. */
const textOf = bytes =>
  decodeURIComponent(
    Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`).join(
      '',
    ),
  );

/** Resolves with a file's `bytes` and its media `type`. */
export const download = (url, params) =>
  longRequest({
    url,
    params,
    responseType: 'arraybuffer',
    transformResponse(data, headers) {
      const bytes = new Uint8Array(data);
      const [type] = (headers.get('content-type') ?? '').split(';');
      return type === 'application/json'
        ? JSON.parse(textOf(bytes))
        : {bytes, type};
    },
    stalledMessage: 'The download stopped. Try again.',
  });
