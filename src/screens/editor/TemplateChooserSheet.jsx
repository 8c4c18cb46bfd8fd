export function TemplateChooserSheet() {
  return null;
}
