import { printToFileAsync } from 'expo-print';

/** In points. Only iOS reads it; Android takes the margins from the document's `@page` rule. */
const MARGIN = 28;

export async function printToFile(html: string): Promise<string> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  return (await printToFileAsync({ html, margins })).uri;
}
