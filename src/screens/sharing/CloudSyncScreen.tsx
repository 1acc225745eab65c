export function CloudSyncScreen(): null {
  return null;
}
