import { StyleSheet } from 'react-native';
import { FormSection } from '../../components/form/FormScreen';
import type { Form } from '../../components/form/useForm';
import type { ProjectInput } from '../../domain/projects/projectInput';
import { TextField } from '../../ui/TextField';

interface NameFieldsProps {
  form: Form<ProjectInput>;
  isAutoFocused?: boolean;
}

export function NameFields({ form, isAutoFocused }: NameFieldsProps) {
  const { values, errors, updateValues } = form;
  return (
    <>
      <FormSection fieldName="name">
        <TextField
          label="Name"
          placeholder="Name the project"
          autoFocus={isAutoFocused}
          returnKeyType="done"
          value={values.name}
          error={errors.name}
          onChangeText={(name) => updateValues({ name })}
        />
      </FormSection>
      <FormSection fieldName="description">
        <TextField
          label="Description"
          placeholder="Optional"
          multiline
          style={styles.description}
          value={values.description}
          error={errors.description}
          onChangeText={(description) => updateValues({ description })}
        />
      </FormSection>
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 72 },
});
