import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test, onTestFinished, vi } from 'vitest';
import { cutClip } from './cut.js';

test('rejects on a full disk, so that the job retries instead of failing or finishing the clip', async () => {
  const sourcePath = fileURLToPath(
    new URL('../../../../test/fixtures/silent.mp4', import.meta.url),
  );
  const outputDirectory = await mkdtemp(join(tmpdir(), 'drillside-cut-'));
  const handle = await open(sourcePath);
  const error = Object.assign(new Error('no space left on device'), {
    code: 'ENOSPC',
    syscall: 'write',
  });
  const write = vi.spyOn(Object.getPrototypeOf(handle), 'write').mockRejectedValue(error);
  onTestFinished(async () => {
    write.mockRestore();
    await handle.close();
    await rm(outputDirectory, { recursive: true });
  });

  const task = { sourcePath, outputPath: join(outputDirectory, 'clip'), startMs: 0, endMs: 2000 };

  await expect(cutClip(task)).rejects.toBe(error);
});
