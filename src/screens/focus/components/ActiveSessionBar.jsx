export function ActiveSessionBar() {
  return null;
}
