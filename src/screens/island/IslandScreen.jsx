export function IslandScreen() {
  return null;
}
