import type { SharedFile } from '@/types/adapters';

/** Downloads the file. A PDF is really HTML here; see browser-print-to-file.ts. */
export async function shareFileInBrowser({ uri, fileName }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
}
