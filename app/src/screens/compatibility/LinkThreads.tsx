import type { Compatibility, Position } from '@dalmasil/saju/types';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLUMNS } from '../../components/chart/PillarRow';
import { Text } from '../../components/ui';
import { useTheme } from '../../constants/theme';

export type Link = Compatibility['links'][number];

/** How far along its thread each number sits. Each has a height of its own, so none covers another. */
const KNOTS = [0.36, 0.64, 0.16, 0.84];
export const MAX_THREADS = KNOTS.length;

const HEIGHT = 100;
const KNOT_SIZE = 20;
const END = 4;
const INKS = { good: 'primary', mixed: 'quiet', hard: 'warning' } as const;

export function Knot({ link, index }: { link: Link; index: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.knot, { backgroundColor: colors[INKS[link.tone]] }]}>
      <Text variant="label" color="card" allowFontScaling={false}>
        {index + 1}
      </Text>
    </View>
  );
}

/** A point on a curve that leaves `start` toward `pull` and reaches `end` from `push`. */
function bezier(along: number, start: number, pull: number, push: number, end: number): number {
  const left = 1 - along;
  return left ** 3 * start + 3 * left * along * (left * pull + along * push) + along ** 3 * end;
}

/** The band between two charts, where a numbered thread joins each pair of linked pillars. */
export function LinkThreads({ links, chosen }: { links: Link[]; chosen: number | null }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const threads = links.map((link, index) => {
    // The same two pillars can be linked by their stems and by their branches.
    const twins = links.filter(({ from, to }) => from === link.from && to === link.to);
    const aside = (twins.indexOf(link) - (twins.length - 1) / 2) * KNOT_SIZE;
    const xOf = (position: Position): number =>
      ((COLUMNS.indexOf(position) + 0.5) * width) / COLUMNS.length + aside;
    return {
      link,
      from: xOf(link.from),
      to: xOf(link.to),
      opacity: chosen === null || chosen === index ? 1 : 0.15,
    };
  });

  return (
    <View aria-hidden style={styles.band} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        {threads.map(({ link, from, to, opacity }, index) => (
          <G key={index} opacity={opacity} fill={colors[INKS[link.tone]]}>
            <Path
              d={`M${from} ${END}C${from} ${HEIGHT / 2} ${to} ${HEIGHT / 2} ${to} ${HEIGHT - END}`}
              fill="none"
              stroke={colors[INKS[link.tone]]}
              strokeWidth={2}
              strokeDasharray={link.tone === 'good' ? undefined : '5 4'}
            />
            <Circle cx={from} cy={END} r={END} />
            <Circle cx={to} cy={HEIGHT - END} r={END} />
          </G>
        ))}
      </Svg>
      {threads.map(({ link, from, to, opacity }, index) => {
        const left = bezier(KNOTS[index], from, from, to, to);
        const top = bezier(KNOTS[index], END, HEIGHT / 2, HEIGHT / 2, HEIGHT - END);
        return (
          width > 0 &&
          opacity === 1 && (
            <View key={index} style={[styles.onThread, { left, top }]}>
              <Knot link={link} index={index} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: HEIGHT },
  onThread: { position: 'absolute', margin: -KNOT_SIZE / 2 },
  knot: {
    width: KNOT_SIZE,
    height: KNOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOT_SIZE / 2,
  },
});
