// Turns `import {format} from 'date-fns'` into an import from 'date-fns/format'.
const dateFnsByFunction = ({types}) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== 'date-fns') return;
      path.replaceWithMultiple(
        path.node.specifiers.map(specifier =>
          types.importDeclaration(
            [specifier],
            types.stringLiteral(`date-fns/${specifier.imported.name}`),
          ),
        ),
      );
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro and Jest load everything that a package's index names, used or not.
  // The first two plugins import only the parts that the app uses.
  plugins: [
    dateFnsByFunction,
    'react-native-paper/babel',
    'react-native-worklets/plugin',
  ],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
