export function RecoveryScreen(_props: { error: unknown; onRetry: () => void }): null {
  return null;
}
