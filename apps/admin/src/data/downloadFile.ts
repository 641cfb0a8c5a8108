/** Browsers save a file from the site's own origin, and display one from any other. */
export function downloadFile(url: string, fileName: string): void {
  // After a slow request the click no longer permits a new tab.
  const target = navigator.userActivation.isActive ? '_blank' : '_self';
  const attributes = { href: url, download: fileName, target, rel: 'noreferrer' };
  Object.assign(document.createElement('a'), attributes).click();
}
