import { createFakeActionQueue, type FakeActionQueue } from './fakeActionQueue';
import { createFakeAppIcon, type FakeAppIcon } from './fakeAppIcon';
import { createFakeAttachmentRenderer, type FakeAttachmentRenderer } from './fakeAttachmentRenderer';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeCalendar, type FakeCalendar } from './fakeCalendar';
import type { FakeClock } from './fakeClock';
import { createFakeCloudStore, type FakeCloudStore } from './fakeCloudStore';
import { createFakeDocumentReader, type FakeDocumentReader } from './fakeDocumentReader';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeMailComposer, type FakeMailComposer } from './fakeMailComposer';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakePrivacyCover, type FakePrivacyCover } from './fakePrivacyCover';
import { createFakeQuickActions, type FakeQuickActions } from './fakeQuickActions';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fakeSpeechRecognizer';
import {
  createFakeFileStore,
  createFakeKeyValueStore,
  createFakeSecretStore,
  type FakeFileStore,
  type FakeKeyValueStore,
  type FakeSecretStore,
} from './fakeStorage';
import { createFakeSystemAppearance, type FakeSystemAppearance } from './fakeSystemAppearance';
import {
  createFakeDialogs,
  createFakeFilePicker,
  createFakeLinks,
  createFakeShareSheet,
  type FakeDialogs,
  type FakeFilePicker,
  type FakeLinks,
  type FakeShareSheet,
} from './fakeSystemUi';
import { createFakeWidgetHost, type FakeWidgetHost } from './fakeWidgetHost';
import { createWebCryptoCipher } from './webCryptoCipher';
import { createFakeBilling, type FakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeShareApi, type FakeShareApi } from '../../dev/fakes/fakeShareApi';
import type { DatabaseStorage } from '../../src/services/databaseStorage/databaseStorage';
import type { DeviceLocale, LocaleSource } from '../../src/services/localeSource/localeSource';
import type { Logger } from '../../src/services/logger/logger';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  actionQueue: FakeActionQueue;
  appIcon: FakeAppIcon;
  attachmentRenderer: FakeAttachmentRenderer;
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  calendar: FakeCalendar;
  cloudStore: FakeCloudStore;
  dialogs: FakeDialogs;
  documentReader: FakeDocumentReader;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  mailComposer: FakeMailComposer;
  network: FakeNetwork;
  notifier: FakeNotifier;
  privacyCover: FakePrivacyCover;
  quickActions: FakeQuickActions;
  secretStore: FakeSecretStore;
  shareApi: FakeShareApi;
  shareSheet: FakeShareSheet;
  speechRecognizer: FakeSpeechRecognizer;
  systemAppearance: FakeSystemAppearance;
  widgetHost: FakeWidgetHost;
  clock: FakeClock;
  localeSource: LocaleSource & { locale: DeviceLocale };
  logger: Logger & { entries: { operation: string; error: unknown }[] };
}

const BRITISH_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

export function createFakeServices(clock: FakeClock, databaseStorage: DatabaseStorage): FakeServices {
  const actionQueue = createFakeActionQueue();
  const services: FakeServices = {
    actionQueue,
    appIcon: createFakeAppIcon(),
    attachmentRenderer: createFakeAttachmentRenderer(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    cloudStore: createFakeCloudStore(),
    dialogs: createFakeDialogs(),
    documentReader: createFakeDocumentReader(),
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    mailComposer: createFakeMailComposer(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(clock, actionQueue),
    privacyCover: createFakePrivacyCover(),
    quickActions: createFakeQuickActions(),
    secretStore: createFakeSecretStore(),
    shareApi: createFakeShareApi(),
    shareSheet: createFakeShareSheet(),
    speechRecognizer: createFakeSpeechRecognizer(),
    systemAppearance: createFakeSystemAppearance(),
    widgetHost: createFakeWidgetHost(),
    clock,
    databaseStorage,
    cipher: createWebCryptoCipher(),
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    localeSource: { locale: BRITISH_LOCALE, getLocale: () => services.localeSource.locale },
    logger: { entries: [], logError: (operation, error) => void services.logger.entries.push({ operation, error }) },
    // Replaced where screens are rendered, so that tests without screens do not load React Native.
    TimePicker: () => null,
  };
  return services;
}
