export function TemplateShortcuts(): null {
  return null;
}
