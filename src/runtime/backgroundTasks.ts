import type { Services } from '../services/services';

export function registerBackgroundTasks(_services: Services): void {}
