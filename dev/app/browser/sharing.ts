import { ActionError } from '@goreto/core/startup';
import type { SharingService } from '@goreto/mobile/src/device/types';
import { createElement, showSystemDialog } from './showSystemDialog';

/** A shared file becomes a download, and shared text is shown. */
export const sharing: SharingService = {
  async shareFile({ name, mimeType, content }) {
    const url =
      'url' in content
        ? content.url
        : `data:${mimeType};${content.encoding},${encodeURIComponent(content.data)}`;
    const response = await fetch(url).catch(() => null);
    if (!response?.ok) throw new ActionError('unreachable');
    createElement('a', {
      href: URL.createObjectURL(await response.blob()),
      download: name,
    }).click();
  },

  async shareText(textContent) {
    await showSystemDialog('Share', () => [
      createElement('p', { textContent }, 'white-space: pre-wrap'),
    ]);
  },

  removeFiles() {},
};
