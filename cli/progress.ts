const CLEAR_LINE = '\r\x1b[K';
const LOG_EVERY_MS = 5000;

/** A terminal gets one line that keeps changing; a log gets a line now and then. */
export function createProgress(total: number) {
  const { stderr } = process;
  let loggedAt = performance.now();
  return {
    show(index: number) {
      const text = `Analyzing ${index + 1} of ${total}`;
      if (stderr.isTTY) stderr.write(text);
      else if (performance.now() - loggedAt >= LOG_EVERY_MS) {
        stderr.write(`${text}\n`);
        loggedAt = performance.now();
      }
    },
    clear: () => stderr.isTTY && stderr.write(CLEAR_LINE),
  };
}
