import { StyleSheet, View } from 'react-native';

/** Covers its parent and swallows touches, such as the second tap of a double tap. */
export function TouchShield() {
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
