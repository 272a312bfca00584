const RESPONSE_DELAY_MS = 5000;

export function simulateDelay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
}
