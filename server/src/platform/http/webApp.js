import fastifyStatic from '@fastify/static';

const options = {
  config: {access: 'public', rateLimit: false},
  schema: {hide: true},
};

/** Serves the built web app under /app/. An address without a file ending is one of its screens. */
export async function addWebApp(app, {settings}) {
  await app.register(fastifyStatic, {
    root: settings.webDir,
    serve: false,
    preCompressed: true,
  });
  app.get('/', options, (request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', options, (request, reply) => {
    const file = request.params['*'];
    // Names under assets/ change with their contents.
    if (file.startsWith('assets/'))
      return reply.sendFile(file, {maxAge: '1y', immutable: true});
    return reply.sendFile(/\.\w+$/.test(file) ? file : 'index.html');
  });
}
