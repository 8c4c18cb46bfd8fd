export function LettersHost() {
  return null;
}
