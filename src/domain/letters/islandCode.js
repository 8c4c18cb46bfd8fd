import { AppError } from '../AppError';

// The alphabet omits 0, O, 1, I and L, which are easily confused.
const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/;
const SEPARATORS = /[\s\p{Dash}]/gu;
// Plain words, so that any other camera app shows something readable.
const QR_PREFIX = 'Tideleaf island ';

/** Ignores case, character width, whitespace and dashes, as the server does. */
export function parseIslandCode(input) {
  const code = input.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  if (!CODE_PATTERN.test(code)) {
    throw new AppError(
      'invalid_island_code',
      `input does not match ${CODE_PATTERN}`,
    );
  }
  return code;
}

/** 'K7TM4QXP' → 'K7TM 4QXP' */
export const formatIslandCode = code => `${code.slice(0, 4)} ${code.slice(4)}`;

export const toQrText = code => QR_PREFIX + code;

export function parseQrText(text) {
  const code = text.slice(QR_PREFIX.length);
  if (!text.startsWith(QR_PREFIX) || !CODE_PATTERN.test(code)) {
    throw new AppError('foreignQrCode', 'text is not an island QR code');
  }
  return code;
}
