import type { AppContext } from '../../commands/appContext';
import { buildWidgetSnapshot } from '../../commands/widgets/buildWidgetSnapshot';
import { createSubscriber, type Subscriber } from '../subscriber';

/** Writes the snapshot only when it differs from the stored one, because iOS limits widget reloads. */
export function createWidgetSubscriber(context: AppContext): Subscriber {
  const { widgetHost } = context.services;
  let storedJson: string | null = null;
  return createSubscriber(context, {
    name: 'writeWidgetSnapshot',
    async run() {
      storedJson ??= await widgetHost.readSnapshot();
      const json = JSON.stringify(buildWidgetSnapshot(context.store.getState()));
      if (json === storedJson) return;
      await widgetHost.writeSnapshot(json);
      storedJson = json;
    },
    isAffected: (state, previous) => state.reminders !== previous.reminders || state.settings !== previous.settings,
  });
}
