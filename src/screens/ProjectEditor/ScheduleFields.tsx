import { DateTimeRow } from '../../components/DateTimeRow';
import { FormSection } from '../../components/form/FormScreen';
import { OptionalDateTimeRows } from '../../components/form/OptionalDateTimeRows';
import type { Form } from '../../components/form/useForm';
import { useNow } from '../../components/hooks/useSchedule';
import { getDefaultDueAt, type ProjectInput } from '../../domain/projects/projectInput';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { SwitchRow } from '../../ui/SwitchRow';
import { CalendarFields } from './CalendarFields';

export function ScheduleFields({ form }: { form: Form<ProjectInput> }) {
  const { values, errors, updateValues } = form;
  const now = useNow();
  return (
    <>
      <FormSection fieldName="dueAt">
        <Field error={errors.dueAt}>
          <RowGroup>
            <DateTimeRow
              label="Start"
              value={values.startAt}
              onChange={(startAt) => updateValues({ startAt })}
            />
            <OptionalDateTimeRows
              switchTitle="Set a due date"
              label="Due"
              value={values.dueAt}
              getDefaultValue={() => getDefaultDueAt(values.startAt, now)}
              onChange={(dueAt) => updateValues({ dueAt })}
            />
          </RowGroup>
        </Field>
      </FormSection>

      <CalendarFields
        calendar={values.calendar}
        startAt={values.startAt}
        error={errors.calendar}
        onChange={(calendar) => updateValues({ calendar })}
      />

      <RowGroup>
        <SwitchRow
          title="One step at a time per person"
          subtitle="Plans each person’s steps in a row"
          isOn={values.resourceLeveling}
          onChange={(resourceLeveling) => updateValues({ resourceLeveling })}
        />
      </RowGroup>
    </>
  );
}
