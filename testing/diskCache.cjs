const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

exports.hashOf = (...parts) =>
  createHash('sha1').update(parts.join('\0')).digest('hex');

exports.readEntry = file =>
  fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : undefined;

/** Returns `value`. It is written aside first, so that another process never reads half of it. */
exports.writeEntry = (file, value) => {
  const draft = `${file}.${process.pid}`;
  fs.mkdirSync(path.dirname(file), {recursive: true});
  fs.writeFileSync(draft, JSON.stringify(value));
  fs.renameSync(draft, file);
  return value;
};
