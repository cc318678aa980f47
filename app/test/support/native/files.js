import {posix} from 'node:path';
import {Platform} from 'react-native';
import {phone} from '../phone';

export const pathOf = uri => uri.replace(/^file:\/\//, '');

const pathsUnder = path =>
  [...phone.files.keys()].filter(file =>
    `${file}/`.startsWith(posix.join(path, '/')),
  );

export const fileSystem = {
  ...Platform.select({
    ios: {
      CachesDirectoryPath: '/app/Library/Caches',
      ExternalCachesDirectoryPath: '',
      TemporaryDirectoryPath: '/app/tmp/',
    },
    android: {
      CachesDirectoryPath: '/data/app/cache',
      ExternalCachesDirectoryPath: '/sdcard/app/cache',
      TemporaryDirectoryPath: '/data/app/cache',
    },
  }),
  async mkdir() {},
  async writeFile(path, content, encoding) {
    phone.files.set(pathOf(path), Buffer.from(content, encoding));
  },
  readDir: async folder =>
    pathsUnder(folder).map(file => {
      const [name] = posix.relative(folder, file).split('/');
      return {name, path: posix.join(folder, name)};
    }),
  async unlink(path) {
    const files = pathsUnder(pathOf(path));
    if (files.length === 0) throw new Error(`ENOENT: no such file, ${path}`);
    files.forEach(file => phone.files.delete(file));
  },
};
