export async function openBrowserSettings(): Promise<void> {
  window.alert('On a phone, this opens the system settings for Drillside.');
}
