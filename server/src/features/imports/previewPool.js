import { Piscina } from 'piscina';
import { Problem } from '../../problem.js';
import { createSizeProblem } from './sheets/limits.js';

const TASK_TIMEOUT_MS = 12_000;

const pool = new Piscina({
  filename: new URL('./preview.js', import.meta.url).href,
  name: 'runPreviewTask',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 112, maxYoungGenerationSizeMb: 8 },
});

function throwPoolError(error) {
  if (error.name === 'AbortError') {
    throw new Problem(503, 'preview_timeout', `The preview exceeded ${TASK_TIMEOUT_MS} ms`);
  }
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createSizeProblem('workbook_too_large') : error;
}

/** Runs `buildPreview` in a worker thread, so that a large file does not block other requests. */
export async function buildPreviewInWorker(bytes, options, seasonData) {
  const { preview, problem } = await pool
    .run({ bytes, options, seasonData }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) })
    .catch(throwPoolError);
  if (problem) {
    throw new Problem(problem.status, problem.code, problem.detail, problem);
  }
  return preview;
}
