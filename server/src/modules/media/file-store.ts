import { randomUUID } from 'node:crypto';
import {
  type FileHandle,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Config } from '../../config.js';

/** The only code that depends on the layout of the media directory, which all processes share. */
export class FileStore {
  readonly rootDirectory: string;
  private readonly temporaryDirectory: string;

  constructor({ MEDIA_DIRECTORY }: Pick<Config, 'MEDIA_DIRECTORY'>) {
    this.rootDirectory = resolve(MEDIA_DIRECTORY);
    this.temporaryDirectory = join(this.rootDirectory, 'temporary');
  }

  /** Creates the directory if it is missing, and writes a file to prove that uploads can. */
  async requireWritableDirectory(): Promise<void> {
    await this.withTemporaryPath((path) => writeFile(path, '')).catch((error: Error) => {
      throw new Error(`Cannot write to MEDIA_DIRECTORY. ${error.message}`);
    });
  }

  /** The two-character prefix spreads the files over 256 directories. */
  getRelativePath(key: string): string {
    return `${key.slice(0, 2)}/${key}`;
  }

  getPath(key: string): string {
    return join(this.rootDirectory, this.getRelativePath(key));
  }

  async createEmptyFile(key: string): Promise<void> {
    await mkdir(dirname(this.getPath(key)), { recursive: true });
    await writeFile(this.getPath(key), '');
  }

  openForWriting(key: string): Promise<FileHandle> {
    return open(this.getPath(key), 'r+');
  }

  async getSize(key: string): Promise<number> {
    return (await stat(this.getPath(key))).size;
  }

  /** Makes the file and its directory entry survive a power failure. */
  async flushFile(key: string): Promise<void> {
    await flushPath(this.getPath(key));
    await flushPath(dirname(this.getPath(key)));
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  /** Gives `useTemporaryPath` a unique path, and deletes whatever it leaves there. */
  async withTemporaryPath<Result>(
    useTemporaryPath: (path: string) => Promise<Result>,
  ): Promise<Result> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    const path = join(this.temporaryDirectory, randomUUID());
    try {
      return await useTemporaryPath(path);
    } finally {
      await rm(path, { force: true });
    }
  }

  /** Atomically turns a complete temporary file into the file of `key`. */
  async commitTemporaryFile(temporaryPath: string, key: string): Promise<void> {
    await mkdir(dirname(this.getPath(key)), { recursive: true });
    await rename(temporaryPath, this.getPath(key));
    await this.flushFile(key);
  }

  /** Deletes the temporary files of processes that were killed before `cutoff`. */
  async deleteTemporaryFiles(cutoff: Date): Promise<void> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    for (const name of await readdir(this.temporaryDirectory)) {
      const path = join(this.temporaryDirectory, name);
      if ((await stat(path)).mtime < cutoff) await rm(path, { force: true });
    }
  }
}

async function flushPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
