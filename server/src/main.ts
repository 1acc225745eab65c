import { parseConfig } from './config';
import { startServer } from './server';

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  // A second signal has no listener and ends the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close().catch(reportFailure));
  console.log(`Share API ready at ${server.url}`);
}

main().catch(reportFailure);
