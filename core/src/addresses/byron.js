// Cardano's first address form: Base58 of the CBOR value
// [tag 24 (bytes of [root hash, attributes, type]), CRC-32 of those bytes].
import {decodeBase58} from './encodings.js';

const [INTEGER, BYTES, ARRAY, MAP, TAG] = [0, 2, 4, 5, 6];
const ARGUMENT_BYTES = {24: 1, 25: 2, 26: 4};
const EMBEDDED_CBOR = 24;
const ROOT_HASH_BYTES = 28;
const DERIVATION_PATH_ATTRIBUTE = 1;
const SPENDING_KEY_TYPE = 0;

export function isMainnetByronAddress(text) {
  const envelope = cborReader(decodeBase58(text) ?? []);
  if (envelope.head(ARRAY) !== 2) return false;
  if (envelope.head(TAG) !== EMBEDDED_CBOR) return false;
  const payload = envelope.bytes();
  if (envelope.head(INTEGER) !== crc32(payload)) return false;
  return envelope.isAtEnd() && isMainnetPayload(cborReader(payload));
}

function isMainnetPayload(payload) {
  if (payload.head(ARRAY) !== 3) return false;
  if (payload.bytes().length !== ROOT_HASH_BYTES) return false;
  // The only other attribute names a network, and only testnets carry it.
  const attributeCount = payload.head(MAP);
  if (attributeCount === 1) {
    if (payload.head(INTEGER) !== DERIVATION_PATH_ATTRIBUTE) return false;
    payload.bytes();
  } else if (attributeCount !== 0) {
    return false;
  }
  return payload.head(INTEGER) === SPENDING_KEY_TYPE && payload.isAtEnd();
}

/** An item of another type than was asked for reads as NaN, and spoils the rest. */
function cborReader(source) {
  let position = 0;

  function take(count) {
    const start = position;
    position += count;
    return source.slice(start, position);
  }

  function head(majorType) {
    const [first] = take(1);
    const argument = first & 31;
    if (first === undefined || first >> 5 !== majorType) return NaN;
    if (argument < 24) return argument;
    if (!ARGUMENT_BYTES[argument]) return NaN;
    return take(ARGUMENT_BYTES[argument]).reduce(
      (value, byte) => value * 256 + byte,
      0,
    );
  }

  return {
    head,
    bytes: () => take(head(BYTES)),
    isAtEnd: () => position === source.length,
  };
}

function crc32(bytes) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc >>> 0;
}
