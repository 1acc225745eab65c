export function ListSharingScreen(): null {
  return null;
}
