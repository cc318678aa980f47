// What was decided, without free text or addresses, which can be personal data.
const DETAILS =
  `asset amount cold hot status outcome userId frozen paused enabled
  replace anotherOutput correction confirmed`.split(/\s+/);

const detailsOf = ({params, body}) => ({
  ...params,
  ...Object.fromEntries(DETAILS.map(name => [name, body?.[name]])),
});

/** Records every staff action that changes something, apart from the price feed. */
export function setUpActionLog(app, {log}) {
  const actions = log.child(
    {},
    {level: log.isLevelEnabled('warn') ? 'info' : 'silent'},
  );
  app.addHook('onResponse', (request, {statusCode: status}, done) => {
    const {url, config} = request.routeOptions;
    if (
      config.access === 'ops' &&
      request.method !== 'GET' &&
      url !== '/ops/prices'
    ) {
      // A refused request may hold anything, such as an e-mail address typed for an id.
      const subject = status < 400 ? detailsOf(request) : undefined;
      actions.info({action: url, subject, status}, 'Staff action');
    }
    done();
  });
}
