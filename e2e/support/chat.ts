import type { Page } from '@playwright/test';

export async function openChat(page: Page) {
  await page.getByRole('tab', { name: 'Chat' }).click();
}

export async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getMessage(page: Page, name: string | RegExp) {
  return page.getByLabel('Messages', { exact: true }).getByRole('button', { name });
}

/** An acknowledged message shows that the socket is open. */
export async function connectChat(page: Page) {
  await openChat(page);
  await sendMessage(page, 'Hello');
  await page.getByRole('button', { name: /^You: Hello, .*Sent$/ }).waitFor();
}
