import { useEffect, useState } from 'react';

/** Follows `value` once it has stopped changing. Pass a primitive, or an object whose identity is stable. */
export function useDebounced<Value>(value: Value, delayMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
