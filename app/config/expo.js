// @ts-check
/// <reference types="node" />
const path = require('node:path');
const { version } = require('../package.json');
const widgets = require('../src/widgets/widget.config.json');

const WIDGET_NOTE = 'The UV where you are, and when it peaks.';

/**
 * The native app's settings, the same for the release and the dev project.
 * @param {{ projectRoot: string, name: string, id: string }} project
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createExpoConfig = ({ projectRoot, name, id }) => {
  /** @type {(file: string) => string} */
  const inApp = (file) => `./${path.relative(projectRoot, path.join(__dirname, '..', file))}`;
  /** @type {(file: string) => string} */
  const icon = (file) => inApp(`src/assets/icons/${file}.png`);
  const androidWidget = {
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: widgets.androidRedrawMs,
  };

  return {
    name,
    slug: 'apricate',
    scheme: 'apricate',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: icon('icon'),
    web: { name: 'Apricate', favicon: icon('favicon') },
    ios: {
      bundleIdentifier: id,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: id,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: icon('adaptive-foreground'),
        backgroundImage: icon('adaptive-background'),
        monochromeImage: icon('adaptive-monochrome'),
      },
      // Without it, expo-notifications falls back to alarms that can be an hour late.
      permissions: ['android.permission.USE_EXACT_ALARM'],
      blockedPermissions: [
        // A position is rounded to about a kilometre anyway.
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      inApp('config/with-own-permissions.js'),
      '@maplibre/maplibre-react-native',
      'expo-background-task',
      [
        'expo-font',
        {
          fonts: ['Regular', 'Medium', 'SemiBold', 'Bold'].map((weight) =>
            inApp(`src/assets/fonts/Figtree-${weight}.ttf`),
          ),
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Apricate uses the camera when you take a selfie for a skin scan.',
          photosPermission: 'Apricate opens only the photo that you choose for a skin scan.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Apricate uses your location, rounded to about a kilometre, to show the UV where you are.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      // The app is in English alone, and a mirrored layout would put the charts' hours under the wrong bars.
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: icon('notification'), color: '#d9660a' }],
      [
        'expo-splash-screen',
        {
          image: icon('splash'),
          imageWidth: 160,
          backgroundColor: '#f5f3f0',
          dark: { image: icon('splash'), backgroundColor: '#090807' },
        },
      ],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${id}.widgets`,
          groupIdentifier: `group.${id}`,
          widgets: [
            {
              name: widgets.ios,
              displayName: 'UV now',
              description: WIDGET_NOTE,
              ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
            },
          ],
        },
      ],
      [
        'react-native-android-widget',
        {
          widgets: [
            {
              ...androidWidget,
              name: widgets.android.small,
              label: 'UV now',
              description: WIDGET_NOTE,
              minWidth: '110dp',
              targetCellWidth: 2,
              previewImage: inApp('src/assets/widget-previews/small.png'),
            },
            {
              ...androidWidget,
              name: widgets.android.medium,
              label: 'UV today',
              description: 'The UV where you are, hour by hour.',
              minWidth: '250dp',
              targetCellWidth: 4,
              previewImage: inApp('src/assets/widget-previews/medium.png'),
            },
          ],
        },
      ],
    ],
  };
};
