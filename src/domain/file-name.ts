/** Keeps a name of 4-byte characters under the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

/** A file name from a user's title, without path separators or characters special in a URI. */
export function createFileName(title: string, extension: string): string {
  const tokens = title.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['Drillside'];
  return `${[...tokens.join(' ')].slice(0, MAX_NAME_LENGTH).join('').trim()}.${extension}`;
}
