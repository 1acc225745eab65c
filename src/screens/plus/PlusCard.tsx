export function PlusCard(): null {
  return null;
}
