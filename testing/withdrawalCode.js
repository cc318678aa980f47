import {formatReference} from '@exchange/core/format';

/** The code that the sandbox mailed to `email` for this withdrawal. */
export async function withdrawalCode(api, email, {id}) {
  const {items} = await api.get(`/sandbox/mail?to=${email}&limit=100`);
  const {text} = items.findLast(letter =>
    letter.text.includes(formatReference(id)),
  );
  return text.match(/\d+/)[0];
}

/** Enters the mailed code, if the withdrawal waits for one. Resolves with the withdrawal. */
export async function confirmed({api, user}, withdrawal) {
  if (withdrawal.status !== 'requested') return withdrawal;
  const code = await withdrawalCode(api, user.email, withdrawal);
  return api.post(`/withdrawals/${withdrawal.id}/confirm`, {code});
}
