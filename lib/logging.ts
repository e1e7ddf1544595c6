/** Returns a rejection handler for work whose failure costs the learner nothing. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed`, error);
}
