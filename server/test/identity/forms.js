import sharp from 'sharp';

export const DETAILS = {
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

/** The form with these photos, and any changes to valid details. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({...DETAILS, ...fields})) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  }
  return form;
}

export const blankPhoto = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})
    .jpeg()
    .toBuffer();

/** Sends the form, with these changes to a valid one, and gives `{status, body}`. */
export async function submit(server, account, changes = {}) {
  const body = formOf({
    document: changes.document ?? (await passport(server)),
    selfie: changes.selfie ?? (await selfie(server, 'match')),
    ...changes,
  });
  const reply = await fetch(`${server.url}/kyc`, {
    method: 'POST',
    headers: {authorization: `Bearer ${account.accessToken}`},
    body,
  });
  return {status: reply.status, body: await reply.json()};
}
