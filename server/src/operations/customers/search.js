import {parseAddress} from '@exchange/core/addresses';
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {findUser, findUserByEmail, findUsers} from '../../accounts/users.js';
import {withMemo} from '../../custody/records.js';
import {conflict, notFound} from '../../platform/errors.js';
import {limitWork} from '../../platform/workLimit.js';

const MOST_NAMED = 10;
const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
// As the app shows it: the last eight digits of an id.
const SHORT_REFERENCE = /^#?([\da-f]{4})[\s\p{Pd}]*([\da-f]{4})$/u;

/** Every way in which what was typed may have been stored. */
function referenceOf(typed) {
  const lower = typed.toLowerCase();
  if (ID.test(lower)) return {id: lower};
  const addresses = CRYPTO_SYMBOLS.map(asset => parseAddress(typed, asset))
    .filter(({error}) => !error)
    .flatMap(({address, account, memo}) =>
      [address, account].map(each => (memo ? withMemo(each, memo) : each)),
    );
  return {
    idEnding: SHORT_REFERENCE.exec(lower)?.slice(1).join(''),
    spellings: [typed, lower, lower.replace(/^0x/, ''), ...addresses],
  };
}

function tooMany(users) {
  const names = users
    .slice(0, MOST_NAMED)
    .map(({id, email}) => `${id} (${email ?? 'deleted'})`);
  const more = users.length > MOST_NAMED ? ' and more' : '';
  return conflict(
    'several_customers',
    `That fits several customers, so ask for one by id: ${names.join(', ')}${more}.`,
  );
}

/** Finds the one customer whom a reference names, by asking each feature. */
export function createSearch({db, customerRecords}) {
  // It can read every order, since an index for so rare a question would slow each trade.
  const {run} = limitWork({atOnce: 1, waiting: 20});

  async function ownersOf(reference) {
    const owners = new Set();
    for (const kind of Object.values(customerRecords)) {
      const found = await kind.ownersOf(
        db.background,
        reference,
        MOST_NAMED + 1,
      );
      found.forEach(id => owners.add(id));
      if (reference.id && owners.size > 0) break;
    }
    return findUsers(db, [...owners]);
  }

  return async (request, who) => {
    const reference = referenceOf(who.trim());
    const user = await (reference.id
      ? findUser(db, reference.id)
      : findUserByEmail(db, who));
    if (user) return user;
    const owners = await run(request, () => ownersOf(reference));
    if (owners.length === 0) throw notFound('customer');
    if (owners.length > 1) throw tooMany(owners);
    return owners[0];
  };
}
