import assert from 'node:assert/strict';
import {test} from 'node:test';
import {refuses} from './support.js';

const MESSAGE = {subject: 'Where is my XRP?', body: 'I left out the tag.'};

export function ticketCases(server) {
  test('a ticket goes from open to answered and back, until it is closed', async () => {
    const {api, user} = await server.createUser();
    await server.ops.post(`/ops/users/${user.id}/freeze`, {frozen: true});
    const {id, status} = await api.post('/tickets', MESSAGE);
    assert.equal(status, 'open');
    assert.equal((await api.post('/tickets', MESSAGE)).id, id);

    const answer = () =>
      server.ops.post(`/ops/tickets/${id}/replies`, {body: 'Found it.'});
    await answer();
    assert.equal((await answer()).status, 'answered');
    const {items} = await api.get('/notifications');
    assert.equal(
      items.filter(({title}) => title === 'Support has replied').length,
      1,
    );

    const reply = client =>
      client.post(`/tickets/${id}/replies`, {body: 'Thanks'});
    await refuses(reply((await server.createUser()).api), 404, 'not_found');
    const reopened = await reply(api);
    assert.equal(reopened.status, 'open');
    assert.deepEqual(
      reopened.replies.map(({fromStaff}) => fromStaff),
      [true, false],
    );
    await server.ops.post(`/ops/tickets/${id}/close`);
    await refuses(reply(api), 409, 'ticket_closed');
  });

  test('the longest texts are taken, and blank or longer ones refused', async () => {
    const {api} = await server.createUser();
    await api.post('/tickets', {
      subject: '😀'.repeat(120),
      body: '😀'.repeat(4000),
    });
    for (const change of [
      {subject: ' '},
      {subject: 'a'.repeat(121)},
      {body: 'a'.repeat(4001)},
      {body: 'a\0'},
    ]) {
      await refuses(
        api.post('/tickets', {...MESSAGE, ...change}),
        400,
        'invalid_request',
      );
    }
  });

  test('anyone can read the help page, which gives the support address', async () => {
    const {email, helpPath} = await server.api.get('/support');
    assert.ok((await server.api.get(helpPath)).includes(`mailto:${email}`));
  });
}
