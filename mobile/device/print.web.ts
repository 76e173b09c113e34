let frame: HTMLIFrameElement | undefined;

/** In a browser expo-print ignores its HTML and prints the screen, so the page gets a frame of its own. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append((frame = page));
  });
  page.contentWindow?.print();
}
