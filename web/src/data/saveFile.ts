/** Browsers read the URL asynchronously after the click, and report no completion. */
const REVOKE_DELAY_MS = 60_000;

/** Hands `content` to the browser as a download, never as a page of this origin. */
export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
