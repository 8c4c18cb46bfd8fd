import { AppError } from '../AppError';

const MAX_EMAIL_LENGTH = 254;
// Only catches slips before a request is made; the server has the full rule.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Returns the address without surrounding spaces, in lower case. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new AppError('invalid_email', 'text is not an email address');
  }
  return email;
}
