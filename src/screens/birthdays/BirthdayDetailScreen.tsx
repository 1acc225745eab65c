export function BirthdayDetailScreen(): null {
  return null;
}
