import { Problem } from '../../problem.js';
import { buildPreview } from './preview.js';

/** A `Problem` is returned as data, because a thrown error loses its class between threads. */
export default function runPreviewTask({ bytes, options, seasonData }) {
  try {
    return { preview: buildPreview(Buffer.from(bytes), options, seasonData) };
  } catch (error) {
    if (error instanceof Problem) {
      return { problem: error.toJSON() };
    }
    throw error;
  }
}
