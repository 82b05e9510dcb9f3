/** Resolves at Ctrl+C or SIGTERM. Further signals are ignored, so that shutting down can finish. */
export const untilStopped = (): Promise<void> =>
  new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
