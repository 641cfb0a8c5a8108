/** A link to another origin opens in a new tab, where its own headers name the file. */
export function downloadFile(url: string, fileName: string): void {
  const attributes = { href: url, download: fileName, target: '_blank', rel: 'noreferrer' };
  Object.assign(document.createElement('a'), attributes).click();
}
