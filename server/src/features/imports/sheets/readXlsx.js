import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { MAX_SPREADSHEET_BYTE_COUNT } from '../../../domain/spreadsheets.js';
import { Problem } from '../../../problem.js';
import { createSizeProblem } from './limits.js';

const WORKER_URL = new URL('./xlsxWorker.js', import.meta.url);
const WORKER_HEAP_LIMIT_MB = 128;
const WORKER_TIMEOUT_MS = 12_000;

// Reads only the ZIP directory. The reader unpacks only XML, into buffers of the declared size.
function getUnpackedByteCount(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      byteCount += /\.(xml|rels)$/.test(name) ? originalSize : 0;
      return false;
    },
  });
  return byteCount;
}

// The reader fills every gap between cells, so a tiny workbook with one far-away cell needs
// gigabytes. The worker's heap limit turns that into an error.
async function readInWorker(bytes) {
  const worker = new Worker(WORKER_URL, {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [sheets] = await once(worker, 'message', { signal });
    return sheets;
  } finally {
    await worker.terminate();
  }
}

/** @returns {Promise<import('./readSheets.js').Sheet[]>} */
export async function readXlsxSheets(bytes) {
  try {
    if (getUnpackedByteCount(bytes) <= MAX_SPREADSHEET_BYTE_COUNT) {
      return await readInWorker(bytes);
    }
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new Problem(422, 'unreadable_workbook', `Cannot read the workbook: ${error.message}`);
    }
  }
  throw createSizeProblem('workbook_too_large');
}
