import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds and the fetch background mode that
 * expo-task-manager adds. List it first: mods run in the reverse order of their plugins.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    const infoPlist = mod.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

export default withoutUnusedCapabilities;
