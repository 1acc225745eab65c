export function UrgentNotice(): null {
  return null;
}
