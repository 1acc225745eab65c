import { createRequiredContext } from './requiredContext';
import type { Localizer } from '../i18n/localizer';

export const [LocalizerProvider, useLocalizer] = createRequiredContext<Localizer>('Localizer');
