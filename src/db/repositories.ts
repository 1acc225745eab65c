import { createRepository, type Repository } from './repository';
import type { RecordTypes, TableName, Tombstone } from '../domain/records';
import { attachments, categories, completions, lists, reminders, templates, tombstones } from './schema/records';

export const recordRepositories: { [T in TableName]: Repository<RecordTypes[T]> } = {
  lists: createRepository(lists),
  categories: createRepository(categories),
  reminders: createRepository(reminders),
  completions: createRepository(completions),
  attachments: createRepository(attachments),
  templates: createRepository(templates),
};

export const tombstoneRepository: Repository<Tombstone> = createRepository(tombstones);
