import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Croissant from 'lucide-react-native/icons/croissant';
import Hammer from 'lucide-react-native/icons/hammer';
import Workflow from 'lucide-react-native/icons/workflow';
import { useServices } from '../../components/hooks/useServices';
import { useAppNavigation } from '../../components/navigation/routes';
import { createExampleProject, EXAMPLE_PROCESSES } from '../../domain/examples/examples';
import type { ExampleProcess } from '../../domain/examples/types';
import { formatCount } from '../../domain/format/quantities';
import { useAppDispatch } from '../../store/hooks';
import { addProject } from '../../store/projectThunks';
import type { IconGlyph } from '../../ui/Icon';
import { ActionSheet } from '../../ui/sheet/ActionSheet';

const ICONS_BY_EXAMPLE_ID: Record<string, IconGlyph> = {
  'weekly-video': Clapperboard,
  'kitchen-refit': Hammer,
  'bakery-night-shift': Croissant,
};

export function ExampleSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { clock } = useServices();

  function openExample(example: ExampleProcess) {
    const project = dispatch(
      addProject((context) => createExampleProject(example, context, clock.getTimeZone())),
    );
    navigation.navigate('ProjectHome', { projectId: project.id });
  }

  return (
    <ActionSheet
      title="Start from an example"
      message="Try it as it is, or change it to fit your work."
      actions={EXAMPLE_PROCESSES.map((example) => ({
        label: example.name,
        description: `${formatCount(example.stepCount, 'step')} · ${example.summary}`,
        icon: ICONS_BY_EXAMPLE_ID[example.id] ?? Workflow,
        onPress: () => openExample(example),
      }))}
      onClose={onClose}
    />
  );
}
