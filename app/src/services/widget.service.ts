import type { WidgetEntry } from '@apricate/rules';
import { createWidget as createNativeWidget } from 'expo-widgets';
import type { Widget } from '@/ports';
import { IosWidget } from '@/widgets/IosWidget';
import { widgetLook } from '@/widgets/look';
import config from '@/widgets/widget.config.json';

/** The iOS widget. WidgetKit moves through the timeline by itself. */
export function createWidget(): Widget {
  const native = createNativeWidget(config.ios, IosWidget);

  async function show(timeline: WidgetEntry[]): Promise<void> {
    // Handing a timeline over blocks, so the screen draws first.
    await new Promise((resolve) => setTimeout(resolve));
    native.updateTimeline(timeline.map(({ at, face }) => ({ date: new Date(at), props: widgetLook(face) })));
  }

  return { show, clear: () => show([{ at: Date.now() }]) };
}
