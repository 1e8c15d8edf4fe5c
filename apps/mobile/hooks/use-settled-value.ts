import { useEffect, useState } from "react";

/** The value once it has stopped changing for `delay` milliseconds. */
export function useSettledValue<T>(value: T, delay = 150): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
