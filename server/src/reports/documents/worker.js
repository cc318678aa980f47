import {once} from 'node:events';
import {PassThrough} from 'node:stream';
import {parentPort, workerData} from 'node:worker_threads';

const WRITERS = {
  statement: async () => (await import('./statementXlsx.js')).writeStatement,
  taxReport: async () => (await import('./taxReportPdf.js')).writeTaxReport,
};

// The writers end their stream, which `process.stdout` does not allow.
const output = new PassThrough();
output.pipe(process.stdout);

/** Neither library waits for its reader, so the next batch does. */
async function* batches() {
  for (;;) {
    while (output.writableNeedDrain) await once(output, 'drain');
    parentPort.postMessage('next');
    const [{done, value}] = await once(parentPort, 'message');
    if (done) return;
    yield value;
  }
}

const write = await WRITERS[workerData.kind]();
await write(workerData.heading, batches(), output);
