export function JoinListScreen(): null {
  return null;
}
