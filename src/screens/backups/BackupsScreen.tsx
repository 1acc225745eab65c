export function BackupsScreen(): null {
  return null;
}
