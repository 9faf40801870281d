import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/node';

// The reader parses a whole sheet without a pause, so it gets a thread of its own. This file is
// plain JavaScript because the sources and the built server both load it as it is.
parentPort.postMessage(await readXlsxFile(Buffer.from(workerData)));
