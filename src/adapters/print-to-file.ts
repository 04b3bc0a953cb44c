import { printToFileAsync } from 'expo-print';

/** In points. Only iOS reads it; Android takes the margins from the document's `@page` rule. */
const MARGIN = 28;
/** In percent. Without it, Android's WebView scales the text by the system font size. */
const TEXT_ZOOM = 100;

/** Resolves to the URI of a PDF in the cache directory. Its pages are US Letter on both platforms. */
export async function printToFile(html: string): Promise<string> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  return (await printToFileAsync({ html, margins, textZoom: TEXT_ZOOM })).uri;
}
