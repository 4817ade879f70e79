import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '../components/ui';
import type { WidgetSize } from '../services/WidgetService';
import type { WidgetFace } from './face';
import { type Ink, LOOK, ringSvg } from './look';

/** WidgetKit's wide size on a 393-point phone. The small one is a square of the same height. */
export const PREVIEW = { width: 338, height: 158 };

interface WidgetPreviewProps {
  face: WidgetFace;
  size: WidgetSize;
  ink: Ink;
  label: string;
}

/** The widget as the phones draw it, from the same words, colours and measures. */
export function WidgetPreview({ face, size, ink, label }: WidgetPreviewProps): ReactElement {
  const measures = LOOK[size];

  const words = (text: string, fontSize: number, bold: boolean, lines = 1): ReactElement => (
    <Text
      variant={bold ? 'strong' : 'body'}
      numberOfLines={lines}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3), color: bold ? ink.text : ink.quiet }}
    >
      {text}
    </Text>
  );
  const line = words(face.line, measures.line, true, measures.lines);
  const ring = (
    <View style={[styles.ring, { width: measures.ring, height: measures.ring }]}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={ringSvg(face.score, ink)} width={measures.ring} height={measures.ring} />
      </View>
      {words(String(face.score ?? ''), measures.score, true)}
    </View>
  );

  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={`${label}. ${face.spoken}`}
      colors={[ink.from, ink.to]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.widget, styles[size]]}
    >
      {size === 'small' ? (
        <>
          <View style={styles.top}>
            {ring}
            <View style={styles.date}>
              {words(face.date, LOOK.caption, true)}
              {words(face.weekday, LOOK.caption, false)}
            </View>
          </View>
          {line}
        </>
      ) : (
        <>
          <View style={styles.column}>
            {words(face.dateLine, LOOK.caption, false)}
            {line}
            {words(face.charms, LOOK.caption, false)}
          </View>
          {ring}
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  widget: { height: PREVIEW.height, padding: LOOK.padding, borderRadius: LOOK.radius },
  small: { width: PREVIEW.height, justifyContent: 'space-between' },
  wide: { maxWidth: PREVIEW.width, flexDirection: 'row', alignItems: 'center', gap: LOOK.padding },
  top: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, alignItems: 'flex-end' },
  column: { flex: 1, gap: LOOK.gap },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
