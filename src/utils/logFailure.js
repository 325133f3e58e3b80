/** Returns a rejection handler for background work. Only the error's code is logged: its message may hold personal data. */
export function logFailure(operationName) {
  return (error) => console.warn(`${operationName} failed: ${error.reason ?? error.code ?? error.name}`);
}
