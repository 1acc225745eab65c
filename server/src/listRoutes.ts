import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import type { ListStore } from './listStore';
import { Refusal } from './refusal';
import { changesBodySchema, identifierSchema, profileBodySchema, tokenSchema } from '../../src/domain/sharing/protocol';
import type { ShareAccess } from '../../src/services/shareApi/shareApi';

const listParametersSchema = z.object({ shareId: identifierSchema });
const memberParametersSchema = z.object({ memberId: identifierSchema });
const pageQuerySchema = z.object({ cursor: z._default(z.string().check(z.regex(/^\d{1,18}$/)), '0') });

function parseInput<T>(schema: z.ZodMiniType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalidRequest', `Invalid ${issue?.path.join('.') || 'body'}: ${issue?.code}`);
}

function parseAccess({ headers, params }: FastifyRequest): ShareAccess {
  const token = tokenSchema.safeParse(/^Bearer (.*)$/i.exec(headers.authorization ?? '')?.[1]).data;
  if (!token) throw new Refusal('unauthorized', 'Expected the header Authorization: Bearer <token>');
  return { shareId: parseInput(listParametersSchema, params).shareId, token };
}

export function addListRoutes(app: FastifyInstance, store: ListStore, listCreationsPerHour: number): void {
  const creationOptions = { config: { rateLimit: { max: listCreationsPerHour, timeWindow: '1 hour' } } };
  app.post('/lists', creationOptions, async (_request, reply) => reply.code(201).send(await store.createList()));

  app.get('/lists/:shareId', async (request, reply) => {
    const pageJson = await store.readPage(parseAccess(request), parseInput(pageQuerySchema, request.query).cursor);
    return reply.type('application/json').send(pageJson);
  });

  app.delete('/lists/:shareId', async (request, reply) => {
    await store.deleteList(parseAccess(request));
    return reply.code(204).send();
  });

  app.post('/lists/:shareId/changes', async (request, reply) => {
    await store.appendChanges(parseAccess(request), parseInput(changesBodySchema, request.body).changes);
    return reply.code(204).send();
  });

  app.put('/lists/:shareId/profile', async (request, reply) => {
    await store.saveProfile(parseAccess(request), parseInput(profileBodySchema, request.body).profile);
    return reply.code(204).send();
  });

  app.post('/lists/:shareId/members', async (request, reply) =>
    reply.code(201).send(await store.addMember(parseAccess(request))),
  );

  app.delete('/lists/:shareId/members/:memberId', async (request, reply) => {
    await store.removeMember(parseAccess(request), parseInput(memberParametersSchema, request.params).memberId);
    return reply.code(204).send();
  });
}
