import {REQUEST_TIMEOUT_MS} from '@exchange/core/limits';
import axios from 'axios';
import {SERVER_URL} from '../../../env';
import {ApiError} from './ApiError';
import {withIdempotencyKey} from './idempotency';

async function deliver(config) {
  try {
    const response = await axios.request({
      baseURL: SERVER_URL,
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      // axios labels a POST or a PUT with no body as a form, and the server takes only JSON.
      data:
        config.data ??
        (['POST', 'PUT'].includes(config.method) ? {} : undefined),
    });
    return response.data;
  } catch (error) {
    throw ApiError.fromAxios(error);
  }
}

/** One call, with no sign-in: resolves with the body or throws an ApiError. */
export const send = config => withIdempotencyKey(config, deliver);
