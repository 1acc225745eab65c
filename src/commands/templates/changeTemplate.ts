import { AppError } from '../../domain/appError';
import { templateSchema, type Template } from '../../domain/template';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit } from '../transaction';

export function editTemplate(context: AppContext, template: Template): Promise<Commit<void>> {
  return runTransaction(context, ({ saveRecord }) => {
    if (!templateSchema.safeParse(template).success) {
      throw new AppError('invalidInput', `Template ${template.id} has invalid fields`);
    }
    saveRecord('templates', { ...template, title: template.title.trim(), notes: template.notes.trim() });
  });
}

export function deleteTemplate(context: AppContext, templateId: string): Promise<Commit<void>> {
  return runTransaction(context, ({ deleteRecord }) => deleteRecord('templates', templateId));
}
