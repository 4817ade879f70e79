import { Image, type ImageProps } from 'expo-image';
import { createContext, type ReactElement, useContext, useId, useLayoutEffect } from 'react';

interface Events {
  onChange(id: string, loaded: boolean): void;
  onError(): void;
}

export const PictureEvents = createContext<Events | null>(null);

/** An image that the card's capture waits for. */
export function Picture({ source, style }: Pick<ImageProps, 'source' | 'style'>): ReactElement {
  const id = useId();
  const events = useContext(PictureEvents);
  useLayoutEffect(() => events?.onChange(id, false), [events, id]);

  return (
    <Image
      loading="eager"
      source={source}
      style={style}
      onLoad={() => events?.onChange(id, true)}
      onError={events?.onError}
    />
  );
}
