/**
 * Sends each user's frames in the order that they were made. A frame that needs more read
 * for it is completed here, by the server that has the socket and only if there is one.
 */
export function createUserFrames({clients, streams, log}) {
  const completers = new Map();
  const lastInLine = new Map();

  async function completed(userId, frame) {
    try {
      return (await completers.get(frame.type)?.(userId, frame)) ?? frame;
    } catch (err) {
      log.warn({err}, 'A frame could not be completed');
      return {type: 'refetch'};
    }
  }

  async function send(userId, frame) {
    if (clients.ofUser(userId).length === 0) return;
    const sent = Promise.resolve(lastInLine.get(userId)).then(async () =>
      streams.deliver(userId, await completed(userId, frame)),
    );
    lastInLine.set(userId, sent);
    await sent.finally(() => {
      if (lastInLine.get(userId) === sent) lastInLine.delete(userId);
    });
  }

  return {
    send,
    /** `completer(userId, frame)` resolves with what is sent in place of each frame of this type. */
    complete: (type, completer) => void completers.set(type, completer),
  };
}
