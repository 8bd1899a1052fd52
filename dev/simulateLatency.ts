export const simulateLatency = (durationMs: number) =>
  new Promise<void>(resolve => setTimeout(resolve, durationMs));
