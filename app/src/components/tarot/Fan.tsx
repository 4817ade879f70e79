import { DECK_SIZE } from '@dalmasil/tarot';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { sizes } from '../../constants/theme';
import { CardPicture } from './CardPicture';

export const SLOTS = Array.from({ length: DECK_SIZE }, (_, slot) => slot);

const CARD_WIDTH = 100;
/** The strip of each card that the next leaves showing. */
const STEP = sizes.touch;
const END_MARGIN = 100;
const FAN_WIDTH = END_MARGIN * 2 + STEP * (DECK_SIZE - 1) + CARD_WIDTH;
const ARC_RADIUS = 440;
/** Cards further than this from the middle are out of sight, and stop moving. */
const REACH = sizes.column / 2 + CARD_WIDTH;
const LIFT = 26;

const HEIGHTS = { resting: 0, lifted: 1, taken: 2 };

interface FanCardProps {
  slot: number;
  state: keyof typeof HEIGHTS;
  /** The point of the fan that is in the middle of the screen. */
  middle: SharedValue<number>;
  disabled: boolean;
  onPick: (slot: number) => void;
}

function FanCard({ slot, state, middle, disabled, onPick }: FanCardProps): ReactElement {
  const { t } = useTranslation();
  const left = END_MARGIN + slot * STEP;
  const taken = state === 'taken';
  const height = useSharedValue(HEIGHTS[state]);
  useEffect(() => height.set(withTiming(HEIGHTS[state], { duration: 180 })), [height, state]);

  const distance = useDerivedValue(() => clamp(left + CARD_WIDTH / 2 - middle.get(), -REACH, REACH));
  const onArc = useAnimatedStyle(() => ({
    opacity: interpolate(height.get(), [0, 1, 2], [1, 1, 0]),
    transform: [
      { translateY: distance.get() ** 2 / (2 * ARC_RADIUS) },
      { rotate: `${Math.atan(distance.get() / ARC_RADIUS)}rad` },
      { translateY: -height.get() * LIFT },
    ],
  }));

  return (
    <Animated.View aria-hidden={taken} style={[styles.card, { left }, taken && styles.taken, onArc]}>
      <Pressable
        role="button"
        aria-label={t('tarot.faceDown', { number: slot + 1, total: DECK_SIZE })}
        disabled={disabled || taken}
        onPress={() => onPick(slot)}
      >
        {({ pressed }) => <CardPicture style={pressed && styles.pressed} />}
      </Pressable>
    </Animated.View>
  );
}

interface FanProps {
  taken: number[];
  /** The slot whose card is being fetched. */
  lifted: number | null;
  disabled: boolean;
  onPick: (slot: number) => void;
}

/** The whole deck face down on an arc, which turns like a wheel as it scrolls. */
export function Fan({ taken, lifted, disabled, onPick }: FanProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<Animated.ScrollView>(null);
  const [width, setWidth] = useState(0);
  const middle = useSharedValue(FAN_WIDTH / 2);
  const followScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    middle.set(contentOffset.x + layoutMeasurement.width / 2);
  });

  useEffect(() => {
    scroller.current?.scrollTo({ x: (FAN_WIDTH - width) / 2, animated: false });
  }, [width]);

  function stateOf(slot: number): FanCardProps['state'] {
    if (taken.includes(slot)) return 'taken';
    return slot === lifted ? 'lifted' : 'resting';
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={t('tarot.deck')}
      tabIndex={disabled ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={followScroll}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.fan, disabled && styles.disabled]}
      contentContainerStyle={styles.cards}
    >
      {SLOTS.map((slot) => (
        <FanCard
          key={slot}
          slot={slot}
          state={stateOf(slot)}
          middle={middle}
          disabled={disabled}
          onPick={onPick}
        />
      ))}
    </Animated.ScrollView>
  );
}

// A browser scrolls `hidden` overflow to show a focused card, which would push the arc out of its frame.
const CLIPPED = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];

const styles = StyleSheet.create({
  fan: { flexGrow: 0 },
  disabled: { opacity: 0.4 },
  cards: { width: FAN_WIDTH, height: 262, overflow: CLIPPED },
  card: { position: 'absolute', top: LIFT + 4, width: CARD_WIDTH, transformOrigin: 'top' },
  taken: { pointerEvents: 'none' },
  pressed: { transform: [{ translateY: -LIFT / 3 }] },
});
