// What was decided, without free text or addresses, which can be personal data.
const DETAILS =
  `asset amount cold hot status outcome userId frozen paused enabled
  replace anotherOutput correction confirmed`.split(/\s+/);

const detailsOf = ({params, body}) => ({
  ...params,
  ...Object.fromEntries(DETAILS.map(name => [name, body?.[name]])),
});

/** Every change but the price feed, and any reading of a route with `config.isSensitive`. */
const isRecorded = ({method, routeOptions: {url, config}}) =>
  config.access === 'ops' &&
  (method === 'GET' ? config.isSensitive : url !== '/ops/prices');

/** Records what staff do, at any log level that shows warnings. */
export function setUpActionLog(app, {log}) {
  const actions = log.child({}, {level: 'info'});
  app.addHook('onResponse', (request, {statusCode: status}, done) => {
    if (isRecorded(request) && log.isLevelEnabled('warn')) {
      const action = request.routeOptions.url;
      // A refused request may hold anything, such as an e-mail address typed for an id.
      const subject = status < 400 ? detailsOf(request) : undefined;
      actions.info({action, subject, status}, 'Staff action');
    }
    done();
  });
}
