export function CsvScreen(): null {
  return null;
}
