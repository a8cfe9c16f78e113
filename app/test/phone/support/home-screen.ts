import { NativeModules, Platform } from 'react-native';

// The native halves of expo-widgets and react-native-android-widget.

export const ANDROID_WIDGETS = {
  UvNow: { widgetName: 'UvNow', widgetId: 1, width: 150, height: 190 },
  UvToday: { widgetName: 'UvToday', widgetId: 2, width: 330, height: 190 },
};

export const homeScreen = { ios: { layout: '', timeline: [] }, android: {} };

Object.assign(globalThis.expo.modules, {
  ExpoWidgets: {
    Widget: class {
      constructor(_name, layout) {
        homeScreen.ios.layout = layout;
      }
      updateTimeline(timeline) {
        homeScreen.ios.timeline = timeline;
      }
    },
  },
});

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => [ANDROID_WIDGETS[name]],
  drawWidgetById: ({ light }, name) => void (homeScreen.android[name] = light),
};

/** Every node of a drawn widget, on either platform. */
function flattenNodes(node) {
  return node ? [node, ...[node.children ?? node.props.children].flat().flatMap(flattenNodes)] : [];
}

export const textsOf = (node) => flattenNodes(node).flatMap(({ props }) => props.text ?? []);

/** What a screen reader says of the small widget now. */
export function widgetSays() {
  return Platform.OS === 'android'
    ? homeScreen.android.UvNow?.props.accessibilityLabel
    : homeScreen.ios.timeline.findLast(({ timestamp }) => timestamp <= Date.now())?.props.spoken;
}
