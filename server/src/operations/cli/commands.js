import {Command} from 'commander';
import {check} from './actions.js';
import {addCashCommands} from './cashCommands.js';
import {addCoinCommands} from './coinCommands.js';
import {addCustomerCommands} from './customerCommands.js';
import {addHouseCommands} from './houseCommands.js';
import {addKeyCommands} from './keyCommands.js';
import {addPriceCommands} from './priceCommands.js';

/** `crypto-exchange ops`: every staff route, as a command. */
export function opsCommand() {
  const ops = new Command('ops').description(
    'staff work on the running server at EXCHANGE_URL, with the key in OPS_KEY',
  );
  addCustomerCommands(ops);
  addCoinCommands(ops);
  addCashCommands(ops);
  addPriceCommands(ops);
  addHouseCommands(ops);
  addKeyCommands(ops);
  ops
    .command('audit')
    .description('check the books; fails if they do not balance')
    .action(() => check('/ops/audit'));
  return ops;
}
