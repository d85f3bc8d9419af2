/** Rejects when `promise` is pending after `timeoutMs`. A later result or rejection is ignored. */
export function rejectAfterTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`promise did not settle in ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets the interface update. Awaiting a resolved promise does not, because microtasks run first. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDuration(0);
}
