import type { AppContext } from './appContext';
import type { NavigationRequest } from '../store/appStore';

export function requestNavigation({ store }: AppContext, navigationRequest: NavigationRequest): void {
  store.setState({ navigationRequest });
}
