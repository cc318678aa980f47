import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  PRESENCE_EVERY_MS,
  createPresence,
} from '../../src/platform/presence.js';

test('a server is alone only while it hears itself and, for a while, nobody else', t => {
  let nowMs = 0;
  t.mock.method(performance, 'now', () => nowMs);
  const presence = createPresence();
  function afterBeats(count, hearsItself = true) {
    nowMs += count * PRESENCE_EVERY_MS;
    if (hearsItself) presence.heard(true);
    return presence.isAlone();
  }
  assert.deepEqual([afterBeats(2), afterBeats(1)], [false, true]);
  presence.heard(false);
  assert.deepEqual([afterBeats(0), afterBeats(3)], [false, true]);
  assert.equal(afterBeats(2, false), false);
});
