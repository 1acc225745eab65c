export function ContractEditorScreen(): null {
  return null;
}
