import { useState } from 'react';

/** The last value that was not null, so that a closing sheet keeps its content while it fades. */
export function useLastShown<T>(value: T | null): T | null {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}
