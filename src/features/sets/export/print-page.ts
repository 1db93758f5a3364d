import { printAsync } from 'expo-print';

// In points. iOS takes the margins from here, and Android from the page's own style.
const MARGIN = 34;
const CLOSED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  await printAsync({ html, margins }).catch((error: { code?: string }) => {
    if (error.code !== CLOSED_ON_IOS) throw error;
  });
}
