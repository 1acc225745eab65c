export function BirthdayImportScreen(): null {
  return null;
}
