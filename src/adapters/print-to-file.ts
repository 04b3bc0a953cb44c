import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

/** In points. Only iOS reads it; Android takes the margins from the document's `@page` rule. */
const MARGIN = 28;
/** In percent. Without it, Android's WebView scales the text by the system font size. */
const TEXT_ZOOM = 100;
/** In points. */
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
/** The regions whose `paperSize` is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** Resolves to the URI of a PDF in the cache directory, in the paper size of the device's region. */
export async function printToFile(html: string): Promise<string> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  const pageSize = LETTER_REGIONS.has(getLocales()[0].regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
  return (await printToFileAsync({ html, ...pageSize, margins, textZoom: TEXT_ZOOM })).uri;
}
