import { useEffect, useState } from "react";

/** Follows `value` a task later, so that a keystroke is drawn before the work that it causes. */
export function useTrailing<T>(value: T): T {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setTrailing(value), 0);
    return () => clearTimeout(timer);
  }, [value]);
  return trailing;
}
