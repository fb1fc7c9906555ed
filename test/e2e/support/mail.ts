import { expect } from '@playwright/test';

/** Waits for a message to `recipient`, and returns the link in the newest one. */
export async function waitForMailLink(inboxUrl, recipient) {
  async function findMessage() {
    const response = await fetch(`${inboxUrl}/messages`);
    const messages = await response.json();
    return messages.find(({ recipients }) => recipients.includes(recipient));
  }

  await expect.poll(findMessage).toBeDefined();
  const { text } = await findMessage();
  return text.match(/http\S+/)[0];
}
