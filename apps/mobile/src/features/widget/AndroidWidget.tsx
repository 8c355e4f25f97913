import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetContent, WidgetFace } from './content';

const FACE = 44;
const SOS = 60;
const centred = { alignItems: 'center', justifyContent: 'center' } as const;

function opens(
  link: string,
  label: string,
): { clickAction: string; clickActionData: { uri: string }; accessibilityLabel: string } {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: link }, accessibilityLabel: label };
}

function Face({ face, colours }: { face: WidgetFace; colours: WidgetContent['colours'] }): ReactElement {
  return (
    <FlexWidget {...opens(face.link, face.name)} style={{ ...centred, flex: 1, width: 0, height: 'match_parent' }}>
      {face.picture ? (
        <ImageWidget image={face.picture} imageWidth={FACE} imageHeight={FACE} radius={FACE / 2} />
      ) : (
        <FlexWidget
          style={{ ...centred, width: FACE, height: FACE, borderRadius: FACE / 2, backgroundColor: face.tint }}
        >
          <TextWidget text={face.initial} style={{ fontSize: 20, fontWeight: '800', color: colours.ink }} />
        </FlexWidget>
      )}
      <TextWidget text={face.name} maxLines={1} truncate="END" style={{ fontSize: 12, color: colours.ink }} />
    </FlexWidget>
  );
}

export function AndroidWidget({ colours, sos, faces, hint }: WidgetContent): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 12,
        borderRadius: 28,
        backgroundColor: colours.canvas,
      }}
    >
      <FlexWidget
        {...opens(sos.link, sos.spokenLabel)}
        style={{
          ...centred,
          width: SOS,
          height: SOS,
          marginRight: 8,
          borderRadius: SOS / 2,
          backgroundColor: colours.sos,
        }}
      >
        <TextWidget
          text={sos.label}
          allowFontScaling={false}
          style={{ fontSize: 17, fontWeight: '800', color: colours.onSos }}
        />
      </FlexWidget>
      {faces.length > 0 ? (
        faces.map((face) => <Face key={face.link} face={face} colours={colours} />)
      ) : (
        <TextWidget
          {...opens(hint.link, hint.text)}
          text={hint.text}
          style={{ fontSize: 15, color: colours.inkMuted }}
        />
      )}
    </FlexWidget>
  );
}
