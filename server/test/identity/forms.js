const DETAILS = {
  legalName: 'Anna Müller',
  dob: '2000-01-01',
  addressLine: '1 Example Street',
  city: 'Wien',
  postcode: '1010',
};

async function specimen(server, path, query) {
  const reply = await fetch(
    `${server.url}/sandbox/specimens/${path}?${new URLSearchParams(query)}`,
  );
  return Buffer.from(await reply.arrayBuffer());
}

export const passport = (server, changes) =>
  specimen(server, 'document', {
    legalName: DETAILS.legalName,
    dob: DETAILS.dob,
    ...changes,
  });

export const selfie = (server, kind) => specimen(server, 'selfie', {kind});

/** Sends the form, with these changes to a valid one, and gives `{status, body}`. */
export async function submit(server, account, changes = {}) {
  const fields = {
    ...DETAILS,
    document: await passport(server),
    selfie: await selfie(server, 'match'),
    ...changes,
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  }
  const reply = await fetch(`${server.url}/kyc`, {
    method: 'POST',
    headers: {authorization: `Bearer ${account.accessToken}`},
    body,
  });
  return {status: reply.status, body: await reply.json()};
}
