import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/navigation/routes';
import { StorageNotices } from '../../components/storage/StorageNotices';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

export function ListTitle({ hasMyStepsLink }: { hasMyStepsLink?: boolean }) {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
          Projects
        </Text>
        {hasMyStepsLink && (
          <Button
            label="My steps"
            icon={ListChecks}
            size="small"
            variant="secondary"
            onPress={() => navigation.navigate('MySteps')}
          />
        )}
      </View>
      <StorageNotices />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
