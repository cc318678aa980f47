/** Records every staff action that changes something, apart from the price feed. */
export function setUpActionLog(app, {log}) {
  const actions = log.child(
    {},
    {level: log.isLevelEnabled('warn') ? 'info' : 'silent'},
  );
  app.addHook('onResponse', (request, reply, done) => {
    const {url, config} = request.routeOptions;
    if (
      config.access === 'ops' &&
      request.method !== 'GET' &&
      url !== '/ops/prices'
    ) {
      actions.info(
        {action: url, subject: request.params, status: reply.statusCode},
        'Staff action',
      );
    }
    done();
  });
}
