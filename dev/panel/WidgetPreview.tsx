import { Children, type CSSProperties, isValidElement, type ReactNode } from 'react';
import { Text, type TextStyle, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

function Box({ style = {}, children }: FlexWidgetProps): ReactNode {
  const { backgroundGradient: fade, ...rest } = style;
  const towards = fade?.orientation === 'TL_BR' ? 'bottom right' : 'bottom';
  const paint: CSSProperties = {
    backgroundImage: fade && `linear-gradient(to ${towards}, ${fade.from}, ${fade.to})`,
  };
  return (
    <View style={{ alignItems: 'flex-start', ...rest, ...paint, ...fill(rest) } as ViewStyle}>
      <WidgetPreview>{children}</WidgetPreview>
    </View>
  );
}

function fill({ width, height }: NonNullable<FlexWidgetProps['style']>): CSSProperties {
  return {
    ...(width === 'match_parent' && { width: '100%' }),
    ...(height === 'match_parent' && { height: '100%' }),
  };
}

/** Draws the Android widget's own layout with the browser's boxes in place of Android's. */
export function WidgetPreview({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (child) => {
    if (!isValidElement<FlexWidgetProps & TextWidgetProps>(child)) return null;
    const { type, props } = child;
    if (type === FlexWidget) return <Box {...props} />;
    if (type !== TextWidget)
      return <WidgetPreview>{(type as (props: object) => ReactNode)(props)}</WidgetPreview>;
    return (
      <Text numberOfLines={props.maxLines} style={props.style as TextStyle}>
        {props.text}
      </Text>
    );
  });
}
