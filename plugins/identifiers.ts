export const APP_IDENTIFIER = 'app.rondo.reminders';

/** Shared by the iOS app and its widget extension. It holds the action queue and the widget snapshot. */
export const APP_GROUP = `group.${APP_IDENTIFIER}`;
