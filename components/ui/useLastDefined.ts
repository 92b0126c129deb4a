import { useState } from 'react';

/** The value, or the last one that there was: what a sheet goes on showing while it sinks. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
