import type { WidgetEntry } from '@apricate/rules';
import type { StoreApi } from 'zustand';
import type { Widget } from '@/ports';

export interface HomeScreen {
  timeline: WidgetEntry[];
}

/** A Widget that keeps its timeline where tests and the dev panel can read it. */
export function createMemoryWidget(homeScreen: StoreApi<HomeScreen>): Widget {
  return {
    show: async (timeline) => homeScreen.setState({ timeline }),
    clear: async () => homeScreen.setState({ timeline: [] }),
  };
}
