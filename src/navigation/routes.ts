import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlusFeature } from '../domain/plus';
import type { ReminderDraft } from '../domain/reminder';

export type TabRoutes = {
  /** `listId` is the selected list filter. */
  Home: { listId: string | null } | undefined;
  Birthdays: undefined;
  Contracts: undefined;
  More: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ReminderDetail: { reminderId: string };
  /** Edits `reminderId`, or creates a reminder that starts from `initialFields`. */
  ReminderEditor: { reminderId?: string; initialFields?: Partial<ReminderDraft> } | undefined;
  AttachmentViewer: { attachmentId: string };
  TemplatePicker: undefined;
  TemplateEditor: { templateId: string };
  BirthdayDetail: { reminderId: string };
  PersonEditor: { reminderId: string } | undefined;
  BirthdayImport: undefined;
  ContractDetail: { reminderId: string };
  ContractEditor: { reminderId: string } | undefined;
  Lists: undefined;
  ListEditor: { listId: string } | undefined;
  ListSharing: { listId: string };
  JoinList: { invitationUrl: string } | undefined;
  Categories: undefined;
  CategoryEditor: { categoryId: string } | undefined;
  Paused: undefined;
  Archive: undefined;
  Trash: undefined;
  Settings: undefined;
  Appearance: undefined;
  NotificationSettings: undefined;
  Widgets: undefined;
  Assistant: undefined;
  CalendarSync: undefined;
  CloudSync: undefined;
  Backups: undefined;
  Transfer: undefined;
  Csv: undefined;
  Privacy: undefined;
  Terms: undefined;
  /** `feature` is the one that the user tapped. */
  Paywall: { feature: PlusFeature } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
