import type { ComponentType } from 'react';

import type { ScreenProps, StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { AppearanceScreen } from '../screens/appearance/AppearanceScreen';
import { AttachmentViewerScreen } from '../screens/attachments/AttachmentViewerScreen';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { TransferScreen } from '../screens/backups/TransferScreen';
import { BirthdayDetailScreen } from '../screens/birthdays/BirthdayDetailScreen';
import { BirthdayImportScreen } from '../screens/birthdays/BirthdayImportScreen';
import { PersonEditorScreen } from '../screens/birthdays/PersonEditorScreen';
import { CalendarSyncScreen } from '../screens/calendar/CalendarSyncScreen';
import { ContractDetailScreen } from '../screens/contracts/ContractDetailScreen';
import { ContractEditorScreen } from '../screens/contracts/ContractEditorScreen';
import { CsvScreen } from '../screens/csv/CsvScreen';
import { ArchiveScreen } from '../screens/inactive/ArchiveScreen';
import { PausedScreen } from '../screens/inactive/PausedScreen';
import { TrashScreen } from '../screens/inactive/TrashScreen';
import { CategoriesScreen } from '../screens/lists/CategoriesScreen';
import { CategoryEditorScreen } from '../screens/lists/CategoryEditorScreen';
import { ListEditorScreen } from '../screens/lists/ListEditorScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { PaywallScreen } from '../screens/plus/PaywallScreen';
import { PrivacyScreen } from '../screens/plus/PrivacyScreen';
import { TermsScreen } from '../screens/plus/TermsScreen';
import { ReminderDetailScreen } from '../screens/reminderDetail/ReminderDetailScreen';
import { ReminderEditorScreen } from '../screens/reminderEditor/ReminderEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CloudSyncScreen } from '../screens/sharing/CloudSyncScreen';
import { JoinListScreen } from '../screens/sharing/JoinListScreen';
import { ListSharingScreen } from '../screens/sharing/ListSharingScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import { TemplatePickerScreen } from '../screens/templates/TemplatePickerScreen';
import { AssistantScreen } from '../screens/widgets/AssistantScreen';
import { WidgetsScreen } from '../screens/widgets/WidgetsScreen';

export type MainRouteName = Exclude<keyof StackRoutes, 'Onboarding'>;

/** The screens that are reachable after onboarding. The first is the initial one. */
export const STACK_SCREENS: { [Name in MainRouteName]: ComponentType<ScreenProps<Name>> } = {
  Tabs: TabNavigator,
  ReminderDetail: ReminderDetailScreen,
  ReminderEditor: ReminderEditorScreen,
  AttachmentViewer: AttachmentViewerScreen,
  TemplatePicker: TemplatePickerScreen,
  TemplateEditor: TemplateEditorScreen,
  BirthdayDetail: BirthdayDetailScreen,
  PersonEditor: PersonEditorScreen,
  BirthdayImport: BirthdayImportScreen,
  ContractDetail: ContractDetailScreen,
  ContractEditor: ContractEditorScreen,
  Lists: ListsScreen,
  ListEditor: ListEditorScreen,
  ListSharing: ListSharingScreen,
  JoinList: JoinListScreen,
  Categories: CategoriesScreen,
  CategoryEditor: CategoryEditorScreen,
  Paused: PausedScreen,
  Archive: ArchiveScreen,
  Trash: TrashScreen,
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
  NotificationSettings: NotificationSettingsScreen,
  Widgets: WidgetsScreen,
  Assistant: AssistantScreen,
  CalendarSync: CalendarSyncScreen,
  CloudSync: CloudSyncScreen,
  Backups: BackupsScreen,
  Transfer: TransferScreen,
  Csv: CsvScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  Paywall: PaywallScreen,
};

/** These slide up. They are not native modals, which would be drawn above sheets and the app lock. */
export const SLIDE_UP_ROUTES: readonly MainRouteName[] = [
  'ReminderEditor',
  'TemplateEditor',
  'PersonEditor',
  'ContractEditor',
  'ListEditor',
  'CategoryEditor',
  'AttachmentViewer',
  'Paywall',
];
