let frame: HTMLIFrameElement | undefined;

/** In a browser, expo-print ignores the HTML and prints the app's own screen. */
export async function printPage(html: string): Promise<void> {
  // The last one stayed, since some browsers print after `print` has returned.
  frame?.remove();
  const sheet = (frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true }));
  sheet.style.cssText = 'position: absolute; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    sheet.onload = resolve;
    document.body.append(sheet);
  });
  sheet.contentWindow?.print();
}
