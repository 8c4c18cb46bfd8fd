/**
 * A failure that the user can be told about. `code` selects the text under
 * `errors` in en.json, and `details` fills its placeholders.
 */
export class AppError extends Error {
  constructor(code, message, { cause, details } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
