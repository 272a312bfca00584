/** Runs every pending promise callback. Needs real timers. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
