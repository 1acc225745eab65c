import { recordRepositories, tombstoneRepository } from '../db/repositories';
import type { SqlSession } from '../db/session';
import { BUILT_IN_CATEGORIES } from '../domain/category';
import { DEFAULT_LIST } from '../domain/list';
import { indexById, type RecordMaps } from '../store/recordMaps';

/** A built-in record has no row until it is edited; a stored row replaces it and a tombstone hides it. */
export async function loadRecordMaps(session: SqlSession): Promise<RecordMaps> {
  const { lists, categories, reminders, attachments, templates } = recordRepositories;
  const builtInIds = BUILT_IN_CATEGORIES.map(({ id }) => id);
  const deletedBuiltIns = indexById(await tombstoneRepository.listBy(session, 'id', builtInIds));
  const builtInCategories = BUILT_IN_CATEGORIES.filter(({ id }) => !deletedBuiltIns.has(id));
  return {
    lists: indexById([DEFAULT_LIST, ...(await lists.listAll(session))]),
    categories: indexById([...builtInCategories, ...(await categories.listAll(session))]),
    reminders: indexById(await reminders.listAll(session)),
    attachments: indexById(await attachments.listAll(session)),
    templates: indexById(await templates.listAll(session)),
  };
}
