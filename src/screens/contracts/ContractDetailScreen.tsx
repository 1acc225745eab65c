export function ContractDetailScreen(): null {
  return null;
}
