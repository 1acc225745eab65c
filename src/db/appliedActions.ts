import type { Instant } from '../domain/localDate';
import { appliedActions } from './schema/appliedActions';
import type { SqlSession } from './session';

/** Records `id` as applied. Resolves to `false` when it already was. */
export async function claimAction({ orm }: SqlSession, id: string, appliedAt: Instant): Promise<boolean> {
  const insertedRows = await orm.insert(appliedActions).values({ id, appliedAt }).onConflictDoNothing().returning();
  return insertedRows.length > 0;
}
