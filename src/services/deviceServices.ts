import { createDeviceActionQueue } from './actionQueue/deviceActionQueue';
import { createDeviceAppIcon } from './appIcon/deviceAppIcon';
import { createDeviceAttachmentRenderer } from './attachmentRenderer/deviceAttachmentRenderer';
import { createDeviceAuthenticator } from './authenticator/deviceAuthenticator';
import { createDeviceBilling } from './billing/deviceBilling';
import { createDeviceCalendar } from './calendar/deviceCalendar';
import { createDeviceCipher } from './cipher/deviceCipher';
import { createDeviceClock } from './clock/deviceClock';
import { createDeviceCloudStore } from './cloudStore/deviceCloudStore';
import { createDeviceDatabaseStorage } from './databaseStorage/deviceDatabaseStorage';
import { createDeviceDialogs } from './dialogs/deviceDialogs';
import { createDeviceDocumentReader } from './documentReader/deviceDocumentReader';
import { createDeviceFilePicker } from './filePicker/deviceFilePicker';
import { createDeviceFileStore } from './fileStore/deviceFileStore';
import { createDeviceHaptics } from './haptics/deviceHaptics';
import { createDeviceKeyValueStore } from './keyValueStore/deviceKeyValueStore';
import { createDeviceLifecycle } from './lifecycle/deviceLifecycle';
import { createDeviceLinks } from './links/deviceLinks';
import { createDeviceLocaleSource } from './localeSource/deviceLocaleSource';
import { createDeviceLogger } from './logger/deviceLogger';
import { createDeviceMailComposer } from './mailComposer/deviceMailComposer';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDeviceNotifier } from './notifier/deviceNotifier';
import { createDevicePrivacyCover } from './privacyCover/devicePrivacyCover';
import { createDeviceQuickActions } from './quickActions/deviceQuickActions';
import { createDeviceSecretStore } from './secretStore/deviceSecretStore';
import type { Services } from './services';
import { createDeviceShareApi } from './shareApi/deviceShareApi';
import { createDeviceShareSheet } from './shareSheet/deviceShareSheet';
import { createDeviceSpeechRecognizer } from './speechRecognizer/deviceSpeechRecognizer';
import { createDeviceSystemAppearance } from './systemAppearance/deviceSystemAppearance';
import { DeviceTimePicker } from './timePicker/DeviceTimePicker';
import { createDeviceWidgetHost } from './widgetHost/deviceWidgetHost';

export function createDeviceServices(): Services {
  return {
    actionQueue: createDeviceActionQueue(),
    appIcon: createDeviceAppIcon(),
    attachmentRenderer: createDeviceAttachmentRenderer(),
    authenticator: createDeviceAuthenticator(),
    billing: createDeviceBilling(),
    calendar: createDeviceCalendar(),
    cipher: createDeviceCipher(),
    clock: createDeviceClock(),
    cloudStore: createDeviceCloudStore(),
    databaseStorage: createDeviceDatabaseStorage(),
    dialogs: createDeviceDialogs(),
    documentReader: createDeviceDocumentReader(),
    filePicker: createDeviceFilePicker(),
    fileStore: createDeviceFileStore(),
    haptics: createDeviceHaptics(),
    keyValueStore: createDeviceKeyValueStore(),
    lifecycle: createDeviceLifecycle(),
    links: createDeviceLinks(),
    localeSource: createDeviceLocaleSource(),
    logger: createDeviceLogger(),
    mailComposer: createDeviceMailComposer(),
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(),
    privacyCover: createDevicePrivacyCover(),
    quickActions: createDeviceQuickActions(),
    secretStore: createDeviceSecretStore(),
    shareApi: createDeviceShareApi(),
    shareSheet: createDeviceShareSheet(),
    speechRecognizer: createDeviceSpeechRecognizer(),
    systemAppearance: createDeviceSystemAppearance(),
    widgetHost: createDeviceWidgetHost(),
    TimePicker: DeviceTimePicker,
  };
}
