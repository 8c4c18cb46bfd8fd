export function Gradient() {
  return null;
}
