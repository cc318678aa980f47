import {pino} from 'pino';

// A database or a mail server may quote what it was given, such as an address.
const isQuoting = ({severity, response}) => Boolean(severity || response);

function describeError(error) {
  const {name, code, constraint, responseCode, message, stack} = error;
  if (!isQuoting(error)) return {name, code, message, stack};
  const calls = stack?.match(/^ +at .*$/gm)?.join('\n');
  return {name, code, constraint, responseCode, stack: calls};
}

/** A log that leaves out queries, headers and bodies, which can hold personal data. */
export const createLog = ({logLevel}) =>
  pino({
    level: logLevel,
    serializers: {
      req: ({method, routeOptions}) => ({method, route: routeOptions.url}),
      err: describeError,
    },
  });
