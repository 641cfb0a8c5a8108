export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  cssText = '',
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = cssText;
  return element;
}

export function createButton(textContent: string, onclick: () => void): HTMLButtonElement {
  return createElement('button', { textContent, onclick }, 'min-height: 44px; font: inherit');
}

/** Stands in for a surface that the phone's system draws over the app. Resolves with null when closed. */
export function showSystemDialog<Result>(
  title: string,
  createContent: (closeDialog: (result: Result) => void) => HTMLElement[],
): Promise<Result | null> {
  return new Promise((resolve) => {
    const dialog = createElement(
      'dialog',
      { ariaLabel: title, oncancel: () => closeDialog(null) },
      'display: grid; gap: 8px; width: 100%; max-width: min(400px, 100% - 36px); padding: 10px; border: 0; border-radius: 14px; font: 15px Roboto, sans-serif',
    );
    function closeDialog(result: Result | null): void {
      dialog.remove();
      resolve(result);
    }
    dialog.append(
      createElement('b', { textContent: title }),
      ...createContent(closeDialog),
      createButton('Close', () => closeDialog(null)),
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
