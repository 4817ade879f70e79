import { type ComponentType, lazy, type ReactElement, useState } from 'react';

type Name = keyof typeof import('./laterScreens');
type Screens = Record<Name, ComponentType>;

let loaded: Screens | undefined;
const standIns: Partial<Screens> = {};

export async function loadLaterScreens(): Promise<Screens> {
  return (loaded ??= (await import('./laterScreens')) as unknown as Screens);
}

function standInFor(name: Name): ComponentType {
  const Awaited = lazy(async () => ({ default: (await loadLaterScreens())[name] }));
  return function LaterScreen(props): ReactElement {
    // `lazy` alone would show the loading state for 300 ms even when the code is here.
    const [Screen] = useState(() => loaded?.[name] ?? Awaited);
    return <Screen {...props} />;
  };
}

/** A screen whose code start-up does not wait for. */
export function later(name: Name): ComponentType {
  return (standIns[name] ??= standInFor(name));
}
