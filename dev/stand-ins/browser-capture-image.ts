import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { FONT_FAMILY } from '@/constants/theme';

/** A browser has no temporary files, so the image is a data URI. */
export function captureImageInBrowser(view: View): Promise<string> {
  // The captured copy of an SVG cannot load the app's font, and would fall back to a serif.
  for (const text of document.querySelectorAll('text')) {
    text.style.fontFamily = `${FONT_FAMILY.semibold}, sans-serif`;
  }
  return captureRef(view, { format: 'png', result: 'data-uri' });
}
