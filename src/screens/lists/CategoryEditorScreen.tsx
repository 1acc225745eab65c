export function CategoryEditorScreen(): null {
  return null;
}
