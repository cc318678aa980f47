import {readFile} from 'node:fs/promises';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

/** A file's text, decoded as a browser would: by its byte-order mark, or as UTF-8. */
export const readText = async file => legacyHookDecode(await readFile(file));
