import { lt } from 'drizzle-orm';

import type { Instant } from '../domain/localDate';
import { appliedActions } from './schema/appliedActions';
import type { SqlSession } from './session';

/** Records `id` as applied. Resolves to `false` when it already was. */
export async function claimAction({ orm }: SqlSession, id: string, appliedAt: Instant): Promise<boolean> {
  const insertedRows = await orm.insert(appliedActions).values({ id, appliedAt }).onConflictDoNothing().returning();
  return insertedRows.length > 0;
}

export async function pruneAppliedActions({ orm }: SqlSession, appliedBefore: Instant): Promise<void> {
  await orm.delete(appliedActions).where(lt(appliedActions.appliedAt, appliedBefore));
}
