export function PermissionSection() {
  return null;
}
