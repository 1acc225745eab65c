import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyError, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import type { ServerConfig } from './config';
import { openDatabase } from './database';
import { addInvitationPage } from './invitationPage';
import { addListRoutes } from './listRoutes';
import { createListStore } from './listStore';
import { Refusal } from './refusal';
import { SHARE_LIMITS, type ShareLimits } from '../../src/domain/sharing/protocol';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerOptions extends ServerConfig {
  limits?: ShareLimits;
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
}

export interface RunningServer {
  url: string;
  /** Finishes the running requests, then closes the database connections. */
  close: () => Promise<void>;
}

function toRefusal(error: FastifyError, limits: ShareLimits): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('bodyTooLarge', `A body has at most ${limits.bodyBytes} bytes`);
  return statusCode < 500
    ? new Refusal('invalidRequest', 'The body must be valid JSON of type application/json')
    : null;
}

function addErrorHandlers(app: FastifyInstance, limits: ShareLimits): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'No such route');
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = toRefusal(error, limits);
    if (refusal) return reply.code(refusal.statusCode).send({ error: refusal.reason, message: refusal.message });
    // A database message can quote row values.
    request.log.error({ errorName: error.name, errorCode: error.code }, 'Request failed');
    return reply.code(500).send({ error: 'serverError', message: 'The request failed; retry later' });
  });
}

function addResponseHooks(app: FastifyInstance, corsOrigin: string | undefined): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('Cache-Control', 'no-store').header('X-Content-Type-Options', 'nosniff');
    if (corsOrigin) reply.header('Access-Control-Allow-Origin', corsOrigin);
    // A kept-alive connection would delay the shutdown until it times out.
    if (isClosing) reply.header('Connection', 'close');
    done(null, payload);
  });
  // The log names the route pattern, never a token, a list or a client address.
  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, elapsedMs: Math.round(elapsedTime) }, 'Request completed');
    done();
  });
}

function addPreflightRoute(app: FastifyInstance): void {
  app.options('/*', (_request, reply) =>
    reply
      .code(204)
      .header('Access-Control-Allow-Methods', 'GET, POST, PUT, DELETE')
      .header('Access-Control-Allow-Headers', 'Authorization, Content-Type')
      .send(),
  );
}

function addHealthRoute(app: FastifyInstance, pool: Pool): void {
  app.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    const [{ status }] = await Promise.allSettled([pool.query('SELECT 1')]);
    return status === 'fulfilled' ? { status: 'ok' } : reply.code(503).send({ status: 'databaseUnavailable' });
  });
}

/** Migrates the database and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { limits = SHARE_LIMITS, host, port, corsOrigin, proxyHopCount } = options;
  const pool = await openDatabase(options.databaseUrl);
  const app = fastify({
    logger: { level: options.logLevel, stream: options.logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: proxyHopCount > 0 && ((_address, hop) => hop < proxyHopCount),
  });
  pool.on('error', ({ name }) => app.log.warn({ errorName: name }, 'Idle database connection failed'));
  app.addHook('onClose', () => pool.end());

  await app.register(rateLimit, {
    max: options.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal('rateLimited', `The limit of ${max} requests is reached; retry in ${after}`),
  });
  addErrorHandlers(app, limits);
  addResponseHooks(app, corsOrigin);
  if (corsOrigin) addPreflightRoute(app);
  addHealthRoute(app, pool);
  addInvitationPage(app);
  addListRoutes(app, createListStore(pool, limits), options.listCreationsPerHour);

  try {
    return { url: await app.listen({ host, port }), close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
