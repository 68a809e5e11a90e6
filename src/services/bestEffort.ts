/** Starts `operation` synchronously and discards its error, whether thrown or rejected. */
export function runBestEffort(operation: () => unknown): void {
  new Promise((resolve) => resolve(operation())).catch(() => undefined);
}
