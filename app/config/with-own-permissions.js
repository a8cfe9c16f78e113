// @ts-check
const { withAndroidManifest, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Permissions that only older Androids need, with the last API level that does. */
const UP_TO = {
  // From 13 on, USE_EXACT_ALARM does this without asking.
  'android.permission.SCHEDULE_EXACT_ALARM': '32',
  // The image picker opens no camera without it before Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
};

/**
 * Trims what the libraries' plugins ask for to what the app uses. List it first, so that it runs last.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !($['android:name'] in UP_TO)),
      ...Object.entries(UP_TO).map(([name, level]) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': level, 'tools:node': 'replace' },
      })),
    ];
    return mod;
  });
  withEntitlementsPlist(config, (mod) => {
    // Alerts are local, so there is no push.
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
};
