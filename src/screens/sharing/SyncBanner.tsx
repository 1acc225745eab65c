export function SyncBanner(_props: { listId: string | null }): null {
  return null;
}
