import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const SHIELD_DURATION_MS = 500;

/** Covers its parent briefly after mounting, so that a tremor's second tap reaches no control. */
export function TapShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), SHIELD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isActive) return null;
  return <View testID="tap-shield" collapsable={false} className="absolute inset-0" />;
}
