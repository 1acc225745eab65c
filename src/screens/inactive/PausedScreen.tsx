export function PausedScreen(): null {
  return null;
}
