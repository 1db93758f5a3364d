/** As a download, so the browser asks where it goes, or knows. */
export async function saveCsv(stem: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: `${stem}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
}
