import { type RefObject, useCallback, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this of the end, the list follows new words. */
const FOLLOWING = 24;
const FAR = 400;

interface ReadingPlace {
  farFromEnd: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  onHeight(seq: number, height: number): void;
}

/** An inverted list is pinned to its end, so growth there would push away what the user scrolled up to read. */
export function useReadingPlace(list: RefObject<FlatList | null>, lastSettledSeq: number): ReadingPlace {
  const [farFromEnd, setFarFromEnd] = useState(false);
  const offset = useRef(0);
  const heights = useRef(new Map<number, number>());
  /** Messages after this one have come, or grown, since the user left the end. */
  const settledSeq = useRef(Infinity);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offset.current = nativeEvent.contentOffset.y;
    settledSeq.current = offset.current > FOLLOWING ? Math.min(settledSeq.current, lastSettledSeq) : Infinity;
    setFarFromEnd(offset.current > FAR);
  }

  const onHeight = useCallback(
    (seq: number, height: number) => {
      const growth = height - (heights.current.get(seq) ?? 0);
      heights.current.set(seq, height);
      if (seq <= settledSeq.current || growth === 0) return;
      offset.current += growth;
      list.current?.scrollToOffset({ offset: offset.current, animated: false });
    },
    [list],
  );

  return { farFromEnd, onScroll, onHeight };
}
