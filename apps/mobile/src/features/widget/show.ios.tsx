import { HStack, Image, Link, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent } from './content';
import { WIDGET_NAME } from './name';

/** Its source is sent to the widget's own process, so it can use nothing but its props and the imports from @expo/ui. */
function IosWidget(content: WidgetContent, environment: { widgetFamily: string }): ReactElement {
  'widget';
  const { colours, sos, faces, hint } = content;
  // The system draws a preview without any content.
  if (!colours) return <Text>Urgent Nudge</Text>;
  const disc = (label: string, size: number, ground: string, pen: string): ReactElement => (
    <Text
      modifiers={[
        font({ size: size * 0.34, weight: 'heavy', design: 'rounded' }),
        foregroundStyle(pen),
        frame({ width: size, height: size }),
        background(ground),
        clipShape('circle'),
      ]}
    >
      {label}
    </Text>
  );
  const canvas = containerBackground(colours.canvas, 'widget');

  // A small widget has one link for its whole surface.
  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack modifiers={[canvas, widgetURL(sos.link), accessibilityLabel(sos.spokenLabel)]}>
        {disc(sos.label, 96, colours.sos, colours.onSos)}
      </VStack>
    );
  }
  const people = faces.map((face) => (
    <Link key={face.link} destination={face.link} modifiers={[accessibilityLabel(face.name)]}>
      <VStack spacing={4} modifiers={[frame({ width: 50 })]}>
        {face.picture ? (
          <Image
            uiImage={face.picture}
            modifiers={[resizable(), frame({ width: 48, height: 48 }), clipShape('circle')]}
          />
        ) : (
          disc(face.initial, 48, face.tint, colours.ink)
        )}
        <Text modifiers={[font({ size: 12 }), foregroundStyle(colours.ink), lineLimit(1)]}>{face.name}</Text>
      </VStack>
    </Link>
  ));
  return (
    <HStack spacing={12} modifiers={[canvas, widgetURL(hint.link)]}>
      <Link destination={sos.link} modifiers={[accessibilityLabel(sos.spokenLabel)]}>
        {disc(sos.label, 68, colours.sos, colours.onSos)}
      </Link>
      <HStack spacing={4}>
        {people.length > 0 ? people : <Text modifiers={[foregroundStyle(colours.inkMuted)]}>{hint.text}</Text>}
      </HStack>
    </HStack>
  );
}

const widget = createWidget(WIDGET_NAME, IosWidget);

export async function showWidget(content: WidgetContent): Promise<void> {
  widget.updateSnapshot(content);
}
