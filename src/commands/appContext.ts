import type { AppDatabase } from '../db/session';
import type { Services } from '../services/services';
import type { AppStore } from '../store/appStore';

/** The first parameter of every command. Screens and background tasks share one instance. */
export interface AppContext {
  services: Services;
  database: AppDatabase;
  store: AppStore;
}
