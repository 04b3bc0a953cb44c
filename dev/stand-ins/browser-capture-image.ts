import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A browser has no temporary files, so the image is a data URI. */
export function captureImageInBrowser(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'data-uri' });
}
