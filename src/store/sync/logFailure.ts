/** A rejection handler for a side effect whose failure must not undo or block a saved change. */
export function logFailure(operationName: string): (error: unknown) => void {
  return error => console.warn(`${operationName} failed`, error);
}
