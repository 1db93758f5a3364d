// Browsers stretch a chain of timers to 4 ms each, and to a second in a hidden tab. Messages are not slowed.
export const nextTask = () =>
  new Promise<void>((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
