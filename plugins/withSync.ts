import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { APP_IDENTIFIER } from './identifiers';

/** Adds the CloudKit container that `CKContainer.default()` uses. Sync polls, so it needs no push entitlement. */
const withSync: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults['com.apple.developer.icloud-services'] = ['CloudKit'];
    entitlementsConfig.modResults['com.apple.developer.icloud-container-identifiers'] = [`iCloud.${APP_IDENTIFIER}`];
    return entitlementsConfig;
  });

export default withSync;
