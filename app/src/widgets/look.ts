import type { WidgetFace } from '@apricate/rules';
import { GRADIENTS } from '@/components/Sky';

type Color = `#${string}`;

const PAINT = {
  text: '#ffffff',
  soft: '#d9e6fa',
  panel: '#04102c8c',
  marker: '#ffffff38',
  sunTop: '#fff4c4',
  sunBottom: '#fb9d4b',
} as const;

/** What both platforms' layouts draw from. The iOS layout runs apart from the app and can import nothing. */
export interface WidgetLook {
  face?: WidgetFace;
  paint: Record<keyof typeof PAINT | 'skyTop' | 'skyBottom', Color>;
  prompt: { title: string; note: string };
  spoken: string;
  link: string;
}

export function widgetLook(face: WidgetFace | undefined): WidgetLook {
  const [skyTop, skyBottom] = GRADIENTS[face?.sky ?? 'day'];
  const moon = face?.sky === 'night' && ({ sunTop: '#f5eed8', sunBottom: '#9aa3c7' } as const);
  const prompt = { title: 'Open Apricate', note: 'to see the UV now' };
  return {
    ...(face && { face }),
    paint: { ...PAINT, ...moon, skyTop, skyBottom },
    prompt,
    spoken: face
      ? `${face.place}: UV index ${face.figure}, ${face.band.label}. ${face.peak}, ${face.updated}.`
      : `${prompt.title} ${prompt.note}`,
    link: 'apricate://today',
  };
}
