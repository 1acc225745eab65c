export function PersonEditorScreen(): null {
  return null;
}
