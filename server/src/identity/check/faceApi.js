import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {compileFunction} from 'node:vm';

// face-api asks for the whole of @tensorflow/tfjs, over 200 MB more than the
// core that it uses. It is given the core, and the tensor methods that the
// whole package would have added.
const require = createRequire(import.meta.url);
const ENTRY =
  require.resolve('@vladmandic/face-api/dist/face-api.node-wasm.js');
const CHAINED_OPS = [
  'add',
  'sub',
  'mul',
  'div',
  'mean',
  'slice',
  'reshape',
  'expandDims',
];

// The default SSD detector is left out: its training data is for research only.
const NETS = ['tinyFaceDetector', 'faceLandmark68Net', 'faceRecognitionNet'];

function addTensorMethods(tf) {
  const methods = tf.Tensor.prototype;
  for (const op of CHAINED_OPS) {
    methods[op] = function (...args) {
      return tf[op](this, ...args);
    };
  }
  for (const rank of [2, 3, 4]) {
    methods[`as${rank}D`] = function (...shape) {
      return tf.reshape(this, shape);
    };
  }
  methods.as1D = function () {
    return tf.reshape(this, [this.size]);
  };
}

/** face-api on the WebAssembly backend, with its weights read from disk. */
export async function loadFaceApi() {
  const tf = require('@tensorflow/tfjs-core');
  addTensorMethods(tf);
  const module = {exports: {}};
  compileFunction(readFileSync(ENTRY, 'utf8'), ['module', 'require'], {
    filename: ENTRY,
  })(module, name => (name === '@tensorflow/tfjs' ? tf : require(name)));
  const faceApi = module.exports;
  await tf.setBackend('wasm');
  for (const net of NETS) {
    await faceApi.nets[net].loadFromDisk(join(dirname(ENTRY), '../model'));
  }
  return faceApi;
}
