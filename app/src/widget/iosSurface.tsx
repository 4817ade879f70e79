import { Gauge, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetSurface } from './deviceWidget';
import type { WidgetFace } from './face';
import { LOOK } from './look';
import { FORTUNE_LINK, IOS_WIDGET } from './names';

/** WidgetKit draws its placeholder with no props. */
type Props = Partial<{ face: WidgetFace; look: typeof LOOK; link: string }>;

/** Runs as text in the widget extension, where it sees only its arguments and @expo/ui. */
function layout({ face, look, link }: Props, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!face || !look || !link) {
    return <Image systemName="moon.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const gaugePoints = 58;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const size = isSmall ? look.small : look.wide;
  const ink = environment.colorScheme === 'dark' ? look.dark : look.light;

  const words = (text: string, points: number, bold: boolean, lines: number): ReactElement => (
    <Text
      modifiers={[
        font({ size: points, weight: bold ? 'bold' : 'regular' }),
        foregroundStyle(bold ? ink.text : ink.quiet),
        lineLimit(lines),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );
  const line = words(face.line, size.line, true, size.lines);

  // The extension can't draw a gauge's own labels, so the score lies on top of it.
  const ring = (
    <ZStack modifiers={[frame({ width: size.ring, height: size.ring })]}>
      <Gauge
        value={(face.score ?? 0) / 100}
        modifiers={[gaugeStyle('circularCapacity'), tint(ink.ring), scaleEffect(size.ring / gaugePoints)]}
      />
      {face.score === undefined ? (
        <Image systemName="moon.fill" size={size.score} color={ink.ring} />
      ) : (
        words(String(face.score), size.score, true, 1)
      )}
    </ZStack>
  );

  const whole = [
    containerBackground(
      {
        type: 'linearGradient',
        colors: [ink.from, ink.to],
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 1, y: 1 },
      },
      'widget',
    ),
    widgetURL(link),
    accessibilityElement('ignore'),
    accessibilityLabel(face.spoken),
  ];

  return isSmall ? (
    <VStack alignment="leading" spacing={0} modifiers={whole}>
      <HStack spacing={0}>
        {ring}
        <Spacer />
        <VStack alignment="trailing">
          {words(face.date, look.caption, true, 1)}
          {words(face.weekday, look.caption, false, 1)}
        </VStack>
      </HStack>
      <Spacer minLength={look.gap} />
      {line}
    </VStack>
  ) : (
    <HStack spacing={0} modifiers={whole}>
      <VStack alignment="leading" spacing={look.gap}>
        {words(face.dateLine, look.caption, false, 1)}
        {line}
        {words(face.charms, look.caption, false, 1)}
      </VStack>
      <Spacer minLength={look.padding} />
      {ring}
    </HStack>
  );
}

const widget = createWidget(IOS_WIDGET, layout);

export const iosSurface: WidgetSurface = {
  draw: (face) => widget.updateSnapshot({ face, look: LOOK, link: FORTUNE_LINK }),
};
