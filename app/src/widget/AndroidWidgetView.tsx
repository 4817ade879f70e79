import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { joinSyllables } from '../components/ui/basics/koreanText';
import type { WidgetSize } from '../services/WidgetService';
import type { WidgetFace } from './face';
import { type Ink, LOOK, ringSvg } from './look';
import { FORTUNE_LINK } from './names';

interface Props {
  face: WidgetFace;
  size: WidgetSize;
  ink: Ink;
}

const FILL = { width: 'match_parent', height: 'match_parent' } as const;

/** The library calls this as a plain function, so it can hold no hook or fragment. */
export function AndroidWidgetView({ face, size, ink }: Props): ReactElement {
  const measures = LOOK[size];
  const square = { width: measures.ring, height: measures.ring };

  // The picture has a fixed size, which larger text would overflow. Screen readers get `spoken`.
  const words = (text: string, fontSize: number, bold: boolean, lines = 1): ReactElement => (
    <TextWidget
      text={joinSyllables(text)}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontWeight: bold ? 'bold' : 'normal', color: bold ? ink.text : ink.quiet }}
    />
  );
  const line = words(face.line, measures.line, true, measures.lines);
  const ring = (
    <OverlapWidget style={square}>
      <SvgWidget svg={ringSvg(face.score, ink)} style={square} />
      <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>
        {words(String(face.score ?? ''), measures.score, true)}
      </FlexWidget>
    </OverlapWidget>
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: FORTUNE_LINK }}
      accessibilityLabel={face.spoken}
      style={{
        ...FILL,
        padding: LOOK.padding,
        borderRadius: LOOK.radius,
        backgroundGradient: { from: ink.from, to: ink.to, orientation: 'TL_BR' },
      }}
    >
      {size === 'small' ? (
        <FlexWidget style={{ ...FILL, justifyContent: 'space-between' }}>
          <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
            {ring}
            <FlexWidget style={{ flex: 1, alignItems: 'flex-end' }}>
              {words(face.date, LOOK.caption, true)}
              {words(face.weekday, LOOK.caption, false)}
            </FlexWidget>
          </FlexWidget>
          {line}
        </FlexWidget>
      ) : (
        <FlexWidget style={{ ...FILL, flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget style={{ flex: 1, flexGap: LOOK.gap, marginRight: LOOK.padding }}>
            {words(face.dateLine, LOOK.caption, false)}
            {line}
            {words(face.charms, LOOK.caption, false)}
          </FlexWidget>
          {ring}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
