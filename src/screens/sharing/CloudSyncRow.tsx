export function CloudSyncRow(): null {
  return null;
}
