export async function shareTextInBrowser(text: string): Promise<void> {
  window.alert(`On a phone, this opens the share sheet with:\n\n${text}`);
}
