// Lets ESLint check what is imported from @exchange/core, whose `exports` map it cannot read.
exports.interfaceVersion = 2;
exports.resolve = name =>
  name.startsWith('@exchange/core/')
    ? {found: true, path: require.resolve(name)}
    : {found: false};
