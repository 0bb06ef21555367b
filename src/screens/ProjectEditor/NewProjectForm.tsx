import { useState } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useProjectNames } from '../../components/hooks/useProjectNames';
import { useNow } from '../../components/hooks/useSchedule';
import { resetToProject } from '../../components/navigation/resetToProject';
import { useAppNavigation } from '../../components/navigation/routes';
import type { Project } from '../../domain/model/project';
import {
  createProjectFromInput,
  getCopyFormValues,
  getProjectFormValues,
  validateProjectForm,
} from '../../domain/projects/projectInput';
import { useAppDispatch } from '../../store/hooks';
import { addProject } from '../../store/projectThunks';
import { Button } from '../../ui/Button';
import { NameFields } from './NameFields';
import { ScheduleFields } from './ScheduleFields';
import { SourceField } from './SourceField';

export function NewProjectForm() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const getProjectNames = useProjectNames();
  const form = useForm(() => getProjectFormValues(null, now), validateProjectForm);
  const [source, setSource] = useState<Project>();

  function changeSource(nextSource: Project | undefined) {
    const nextValues = nextSource
      ? getCopyFormValues(nextSource, form.values.startAt, getProjectNames())
      : { ...getProjectFormValues(null, now), startAt: form.values.startAt };
    form.suggestValues(nextValues);
    setSource(nextSource);
  }

  function saveProject() {
    form.submitValues((input) => {
      const { id } = dispatch(
        addProject((context) => createProjectFromInput(input, context, source)),
      );
      form.allowLeaving();
      resetToProject(navigation, id, ['ProjectHome', 'ProcessMap']);
      return true;
    });
  }

  return (
    <FormScreen
      scrollRequest={form.scrollRequest}
      footer={<Button label="Save" onPress={saveProject} />}
    >
      <NameFields form={form} isAutoFocused />
      <SourceField source={source} onChange={changeSource} />
      <ScheduleFields form={form} />
    </FormScreen>
  );
}
