/** A `catch` handler for work whose failure must not stop its caller. */
export const logFailure = operation => error =>
  console.warn(`${operation} failed: ${error.message}`);
