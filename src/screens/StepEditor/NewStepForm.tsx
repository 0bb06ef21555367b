import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../components/form/FormScreen';
import { useProjectUpdate } from '../../components/hooks/useProjectUpdate';
import { useAppNavigation } from '../../components/navigation/routes';
import { MAX_STEP_COUNT } from '../../domain/limits';
import type { Project } from '../../domain/model/project';
import { addStep } from '../../domain/steps/stepEdits';
import { getStepFormValues } from '../../domain/steps/stepInput';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { TextFieldHandle } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { StepFields } from './StepFields';
import { useStepForm } from './useStepForm';

export function NewStepForm({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const applyUpdate = useProjectUpdate(project.id);
  const form = useStepForm(project, null);
  const titleRef = useRef<TextFieldHandle>(null);
  const [confirmation, setConfirmation] = useState<string>();
  // After "Save and add another", an untouched form is not a step that lacks its title.
  const isBetweenSteps = confirmation !== undefined && !form.hasEdits;
  const canAddAnother = project.steps.length + 1 < MAX_STEP_COUNT;

  function saveStep(onSaved: (savedProject: Project) => void) {
    form.submitValues((input) => {
      const change = applyUpdate((current, context) => addStep(current, input, context));
      if (change) onSaved(change.current);
      return change !== null;
    });
  }

  function leaveScreen() {
    form.allowLeaving();
    navigation.goBack();
  }

  function saveAndAddAnother() {
    if (isBetweenSteps) return;
    saveStep((savedProject) => {
      const { steps } = savedProject;
      setConfirmation(`Added step ${steps.length}: ${steps.at(-1)?.title}`);
      form.resetValues(getStepFormValues(savedProject, null), 'title');
      titleRef.current?.focus();
    });
  }

  const footer = (
    <View style={styles.buttons}>
      {canAddAnother && (
        <Button
          label="Save and add another"
          variant="secondary"
          style={styles.addAnotherButton}
          onPress={saveAndAddAnother}
        />
      )}
      <Button
        label={isBetweenSteps ? 'Done' : 'Save'}
        style={styles.saveButton}
        onPress={isBetweenSteps ? leaveScreen : () => saveStep(leaveScreen)}
      />
    </View>
  );

  return (
    <FormScreen scrollRequest={form.scrollRequest} footer={footer}>
      {confirmation !== undefined && <SaveConfirmation message={confirmation} />}
      <StepFields project={project} step={null} form={form} titleRef={titleRef} />
    </FormScreen>
  );
}

/** Inline, since a toast would cover the fields that the keyboard leaves visible. */
function SaveConfirmation({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.confirmation}>
      <Icon glyph={CircleCheck} color="success" size={18} />
      <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  addAnotherButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  message: { flex: 1 },
});
