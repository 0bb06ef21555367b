import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useProjectUpdate } from '../../components/hooks/useProjectUpdate';
import { useNow } from '../../components/hooks/useSchedule';
import { useAppNavigation } from '../../components/navigation/routes';
import type { Project } from '../../domain/model/project';
import { describeDeletion } from '../../domain/projects/describeDeletion';
import {
  applyProjectInput,
  getProjectFormValues,
  validateProjectForm,
} from '../../domain/projects/projectInput';
import { useAppDispatch } from '../../store/hooks';
import { deleteProject } from '../../store/storage/storageThunks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useConfirm } from '../../ui/sheet/ConfirmProvider';
import { useToast } from '../../ui/toast/useToast';
import { NameFields } from './NameFields';
import { ScheduleFields } from './ScheduleFields';

export function EditProjectForm({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const applyUpdate = useProjectUpdate(project.id);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const now = useNow();
  const form = useForm(() => getProjectFormValues(project, now), validateProjectForm);
  const [isDeleting, setIsDeleting] = useState(false);

  function saveProject() {
    form.submitValues((input) => {
      const change = applyUpdate((current, context) => applyProjectInput(current, input, context));
      if (!change) return false;
      form.allowLeaving();
      navigation.goBack();
      return true;
    });
  }

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${project.name}?`,
      message: describeDeletion(project),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const result = await dispatch(deleteProject(project.id));
    if (!result.ok) {
      setIsDeleting(false);
      showToast({ message: result.error, tone: 'error' });
      return;
    }
    form.allowLeaving();
    navigation.popToTop();
    showToast({ message: `Deleted ${project.name}` });
  }

  return (
    <FormScreen
      scrollRequest={form.scrollRequest}
      footer={<Button label="Save" isDisabled={isDeleting} onPress={saveProject} />}
    >
      <Header title="Edit project" />
      <NameFields form={form} />
      <ScheduleFields form={form} />
      <Button
        label="Delete project"
        variant="plainDestructive"
        icon={Trash}
        isBusy={isDeleting}
        onPress={requestDeletion}
      />
    </FormScreen>
  );
}
