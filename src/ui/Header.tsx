import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface HeaderProps {
  title?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** Sets the native stack header of the screen that renders it. */
export function Header({ title, children }: HeaderProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: children ? () => <View style={styles.buttons}>{children}</View> : undefined,
    });
  }, [navigation, children]);

  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);

  return null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
