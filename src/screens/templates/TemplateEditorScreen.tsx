export function TemplateEditorScreen(): null {
  return null;
}
