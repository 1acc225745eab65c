import { createRequiredContext } from './requiredContext';
import type { Services } from '../services/services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
