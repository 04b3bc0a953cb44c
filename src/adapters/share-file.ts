import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/types/adapters';

const TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'image/png': 'public.png',
};

export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  // The recipient sees the name of the file, which is random for a temporary one.
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
}
