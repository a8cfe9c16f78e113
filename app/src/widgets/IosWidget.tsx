import { Circle, HStack, RoundedRectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetLook } from './look';

/**
 * The directive turns this function into text that the widget extension runs. It can use its arguments and
 * @expo/ui under the names above, and nothing else: no other import, and no syntax that needs a Babel helper.
 */
export function IosWidget(look: Partial<WidgetLook>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { face, paint, prompt } = look;
  // The system asks for a placeholder with no props.
  if (!paint || !prompt) return <Spacer modifiers={[containerBackground('#0b55b4', 'widget')]} />;
  const TALLEST = 70;
  // A tinted home screen paints everything in one colour, so a solid chip would hide its word.
  const tinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  const fade = (from: string, to: string): Parameters<typeof foregroundStyle>[0] => ({
    type: 'linearGradient',
    colors: [from, to],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  });
  // The extension applies a Text's modifiers twice, so padding and backgrounds go on a stack around it.
  const line = (text: string, size: number, color: string, lines = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: size > 12 ? 'bold' : 'semibold', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(lines),
        multilineTextAlignment('center'),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const sun = (size: number): ReactElement => (
    <Circle
      modifiers={[foregroundStyle(fade(paint.sunTop, paint.sunBottom)), frame({ width: size, height: size })]}
    />
  );
  const block = (color: string, height: number, inset: number): ReactElement => (
    <RoundedRectangle
      cornerRadius={3}
      modifiers={[foregroundStyle(color), frame({ height }), padding({ horizontal: inset })]}
    />
  );

  const reading = face ? (
    <VStack alignment="leading" spacing={0}>
      <HStack spacing={0}>
        {line('UV · ' + face.place, 13, paint.text)}
        <Spacer minLength={4} />
        {sun(20)}
      </HStack>
      <Spacer minLength={0} />
      {line(face.figure, 42, paint.text)}
      <HStack
        modifiers={[
          padding({ horizontal: 10, vertical: 3 }),
          background(tinted ? paint.marker : face.band.color, shapes.capsule()),
        ]}
      >
        {line(face.band.label, 13, tinted ? paint.text : face.band.ink)}
      </HStack>
      <Spacer minLength={2} />
      {line(face.peak, 12, paint.text)}
      {line(face.updated, 11, paint.soft)}
    </VStack>
  ) : (
    <VStack alignment="leading" spacing={0}>
      {sun(52)}
      <Spacer />
      {line(prompt.title, 18, paint.text)}
      {line(prompt.note, 12, paint.soft)}
    </VStack>
  );

  const chart = face && environment.widgetFamily === 'systemMedium' && (
    <VStack
      spacing={2}
      modifiers={[
        padding({ horizontal: 12 }),
        frame({ maxHeight: Infinity }),
        background(tinted ? 'clear' : paint.panel, shapes.roundedRectangle({ cornerRadius: 14 })),
      ]}
    >
      <HStack alignment="top" spacing={0}>
        {face.bars.map((bar, index) => (
          <VStack key={index} spacing={3}>
            <ZStack alignment="bottom">
              {block(index === face.nowBar ? paint.marker : 'clear', TALLEST, 0)}
              {block(bar.color ?? 'clear', Math.max(3, bar.share * TALLEST), 1.5)}
            </ZStack>
            {bar.label !== '' && (
              <HStack modifiers={[fixedSize(), frame({ width: 1 })]}>
                {line(bar.label, 10, paint.text)}
              </HStack>
            )}
          </VStack>
        ))}
      </HStack>
      {line(face.source, 8, paint.soft, 2)}
    </VStack>
  );

  const sky = fade(paint.skyTop, paint.skyBottom);
  return (
    <HStack
      spacing={10}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        // Container backgrounds came with iOS 17, as content margins did.
        environment.widgetContentMargins ? containerBackground(sky, 'widget') : background(sky),
        widgetURL(look.link ?? ''),
        accessibilityElement('ignore'),
        accessibilityLabel(look.spoken ?? ''),
      ]}
    >
      {chart ? <ZStack modifiers={[frame({ width: 120 })]}>{reading}</ZStack> : reading}
      {chart}
    </HStack>
  );
}
