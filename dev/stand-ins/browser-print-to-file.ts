/** A page cannot make a PDF, so the file is the HTML itself, for the browser's own Print. */
export async function printToFileInBrowser(html: string): Promise<string> {
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
}
