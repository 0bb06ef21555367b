import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BRIEF_SHIELD_MS = 300;

/** Covers its parent and swallows touches, such as the second tap of a double tap. */
export function TouchShield() {
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}

/** A shield for the first moment after it mounts. A new `key` starts another. */
export function BriefTouchShield() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), BRIEF_SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <TouchShield /> : null;
}
