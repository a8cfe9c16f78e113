import type { WidgetFace } from '@apricate/rules';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import type { WidgetLook } from './look';

/** The side of the square for which the sizes below are drawn. Launchers differ, so they scale with the widget. */
const SIDE = 158;
const MEDIUM_FROM = 250;

interface Part {
  paint: WidgetLook['paint'];
  scale: number;
}

interface FacePart extends Part {
  face: WidgetFace;
}

function Line({
  text,
  lines = 1,
  ...style
}: { text: string; lines?: number } & TextWidgetStyle): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: 'Figtree-SemiBold', ...style }}
    />
  );
}

function Sun({ paint, size }: { paint: Part['paint']; size: number }): ReactElement {
  const backgroundGradient = { from: paint.sunTop, to: paint.sunBottom, orientation: 'TL_BR' } as const;
  return <FlexWidget style={{ width: size, height: size, borderRadius: size / 2, backgroundGradient }} />;
}

function Reading({ face, paint, scale, width }: FacePart & { width: number }): ReactElement {
  const sun = 20 * scale;
  return (
    <FlexWidget style={{ width, height: 'match_parent', justifyContent: 'space-between' }}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Line text={`UV · ${face.place}`} fontSize={13 * scale} color={paint.text} width={width - sun} />
        <Sun paint={paint} size={sun} />
      </FlexWidget>
      <FlexWidget>
        <Line
          text={face.figure}
          fontFamily="Figtree-Bold"
          fontSize={46 * scale}
          color={paint.text}
          marginTop={-5 * scale}
          marginBottom={-3 * scale}
        />
        <FlexWidget
          style={{
            backgroundColor: face.band.color,
            borderRadius: 11 * scale,
            paddingHorizontal: 10 * scale,
            paddingVertical: 3 * scale,
          }}
        >
          <Line
            text={face.band.label}
            fontFamily="Figtree-Bold"
            fontSize={13 * scale}
            color={face.band.ink}
          />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget>
        <Line text={face.peak} fontSize={12 * scale} color={paint.text} />
        <Line text={face.updated} fontSize={(face.updated.length > 23 ? 9 : 11) * scale} color={paint.soft} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Chart({
  face,
  paint,
  scale,
  width,
  height,
}: FacePart & { width: number; height: number }): ReactElement {
  const [column, tallest] = [width / (face.bars.length + 2.5), height - 52 * scale];
  const labelled = face.bars.filter(({ label }) => label);
  return (
    <FlexWidget
      style={{
        width,
        height,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: paint.panel,
        borderRadius: 14 * scale,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row' }}>
        {face.bars.map(({ share, color }, index) => (
          <FlexWidget
            key={index}
            style={{
              width: column,
              height: tallest,
              alignItems: 'center',
              justifyContent: 'flex-end',
              borderRadius: 4 * scale,
              backgroundColor: index === face.nowBar ? paint.marker : undefined,
            }}
          >
            <FlexWidget
              style={{
                width: 0.66 * column,
                height: Math.max(3, share * tallest),
                borderRadius: 3 * scale,
                backgroundColor: color,
              }}
            />
          </FlexWidget>
        ))}
      </FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', marginVertical: 3 * scale }}>
        {labelled.map(({ label }) => (
          <Line
            key={label}
            text={label}
            fontSize={10 * scale}
            color={paint.text}
            width={3 * column}
            textAlign="center"
          />
        ))}
      </FlexWidget>
      <Line
        text={face.source}
        lines={2}
        width={0.8 * width}
        textAlign="center"
        fontSize={8 * scale}
        color={paint.soft}
      />
    </FlexWidget>
  );
}

interface Props extends WidgetLook {
  width: number;
  height: number;
}

/** The library calls these parts as plain functions: they can use no hook, fragment or null. */
export function AndroidWidget({ face, paint, prompt, spoken, link, width, height }: Props): ReactElement {
  const medium = width >= MEDIUM_FROM;
  const scale = Math.min(1.4, Math.min(medium ? width / 2.1 : width, height) / SIDE);
  const padding = 14 * scale;
  const inner = { width: width - 2 * padding, height: height - 2 * padding };
  const readingWidth = medium ? 126 * scale : inner.width;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding,
        flexDirection: face ? 'row' : 'column',
        justifyContent: 'space-between',
        borderRadius: 24,
        backgroundGradient: { from: paint.skyTop, to: paint.skyBottom, orientation: 'TOP_BOTTOM' },
      }}
    >
      {face ? (
        <Reading face={face} paint={paint} scale={scale} width={readingWidth} />
      ) : (
        <Sun paint={paint} size={52 * scale} />
      )}
      {face ? (
        medium && (
          <Chart
            face={face}
            paint={paint}
            scale={scale}
            width={inner.width - readingWidth - 10 * scale}
            height={inner.height}
          />
        )
      ) : (
        <FlexWidget>
          <Line text={prompt.title} fontFamily="Figtree-Bold" fontSize={18 * scale} color={paint.text} />
          <Line text={prompt.note} fontSize={13 * scale} color={paint.soft} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
