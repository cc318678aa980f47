/** Posts as an account, with this Idempotency-Key. Resolves with `{status, body}`, even for a refusal. */
export async function postWithKey(url, {accessToken}, key, body) {
  const reply = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': key,
    },
    body: JSON.stringify(body),
  });
  return {status: reply.status, body: await reply.json()};
}
