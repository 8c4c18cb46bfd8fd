export function LetterSection() {
  return null;
}
