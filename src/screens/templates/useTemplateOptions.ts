import { useMemo } from 'react';

import type { IconName } from '../../components/Icon';
import { BUILT_IN_TEMPLATES } from '../../domain/builtInTemplates';
import { foldText } from '../../domain/search';
import { getTemplateFields } from '../../domain/template';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';

export interface TemplateOption {
  id: string;
  icon: IconName;
  /** The user saved this template and can edit it. */
  isOwn: boolean;
  fields: ReturnType<typeof getTemplateFields>;
}

/** The built-in templates that have a short name for a chip, most useful first. */
const FEATURED_IDS = ['waterFilter', 'smokeAlarm', 'tyrePressure', 'dentist', 'bins', 'waterPlants'] as const;

/** Lists the user's templates by title, then the built-in ones. A deleted category reads as no category. */
export function useTemplateOptions(): TemplateOption[] {
  const { t } = useLocalizer();
  const today = useToday();
  const templates = useAppState((state) => state.templates);
  const categories = useAppState((state) => state.categories);

  return useMemo(() => {
    const ownTemplates = [...templates.values()]
      .sort((first, second) => (foldText(first.title) < foldText(second.title) ? -1 : 1))
      .map((template) => ({
        ...template,
        isOwn: true,
        icon: categories.get(template.categoryId ?? '')?.icon ?? ('copy' as const),
      }));
    const builtInTemplates = BUILT_IN_TEMPLATES.map((template) => ({
      ...template,
      isOwn: false,
      title: t(`templates.builtIn.${template.id}`),
    }));
    return [...ownTemplates, ...builtInTemplates].map((template): TemplateOption => {
      const categoryId = categories.get(template.categoryId ?? '')?.id ?? null;
      const fields = getTemplateFields({ ...template, categoryId }, today);
      return { id: template.id, icon: `${template.icon}-outline`, isOwn: template.isOwn, fields };
    });
  }, [templates, categories, t, today]);
}

export type FeaturedTemplate = TemplateOption & { label: string };

export function useFeaturedTemplates(): Record<'own' | 'builtIn', FeaturedTemplate[]> {
  const { t } = useLocalizer();
  const options = useTemplateOptions();
  return {
    own: options.filter(({ isOwn }) => isOwn).map((option) => ({ ...option, label: option.fields.title })),
    builtIn: FEATURED_IDS.flatMap((id) =>
      options
        .filter((option) => option.id === id)
        .map((option) => ({ ...option, label: t(`templates.shortNames.${id}`) })),
    ),
  };
}
