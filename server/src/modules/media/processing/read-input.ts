import { FilePathSource, Input, MATROSKA, MP4, MPEG_TS, QTFF, WEBM } from 'mediabunny';
import type { ProcessingResult } from './types.js';

// ALL_FORMATS includes HLS, whose playlists would make the server read other files.
const INPUT_FORMATS = [MP4, QTFF, MATROSKA, WEBM, MPEG_TS];

/**
 * Opens the file at `path` and passes it to `processInput`. A parser error is a property of the
 * file and becomes a failure code. A system error, such as ENOSPC, is rethrown so the job retries.
 */
export async function readInput(
  path: string,
  processInput: (input: Input) => Promise<ProcessingResult>,
): Promise<ProcessingResult> {
  const input = new Input({ source: new FilePathSource(path), formats: INPUT_FORMATS });
  try {
    if (!(await input.canRead())) return { failureCode: 'unsupported_format' };
    return await processInput(input);
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    return { failureCode: 'damaged_file' };
  } finally {
    input.dispose();
  }
}
