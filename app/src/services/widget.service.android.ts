import { type WidgetEntry, widgetFaceAt } from '@apricate/rules';
import { createElement, type ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import type { Widget } from '@/ports';
import { AndroidWidget } from '@/widgets/AndroidWidget';
import { widgetLook } from '@/widgets/look';
import config from '@/widgets/widget.config.json';

/** The Android widget. It is a still picture, which the system wakes the app to draw again. */
export function createWidget(): Widget {
  let shown: WidgetEntry[] = [];

  function draw({ width, height }: WidgetInfo): ReactElement {
    const face = widgetFaceAt(shown, Date.now(), config.androidRedrawMs);
    return createElement(AndroidWidget, { ...widgetLook(face), width, height });
  }

  async function show(timeline: WidgetEntry[]): Promise<void> {
    shown = timeline;
    await Promise.all(
      Object.values(config.android).map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: draw }),
      ),
    );
  }

  return {
    show,
    clear: () => show([]),
    onWake: (refresh) =>
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return;
        await refresh();
        renderWidget(draw(widgetInfo));
      }),
  };
}
