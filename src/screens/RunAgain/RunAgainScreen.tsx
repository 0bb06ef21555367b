import { useMemo } from 'react';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { usePastRuns } from '../../components/history/usePastRuns';
import { useProjectNames } from '../../components/hooks/useProjectNames';
import { useProjectUpdate } from '../../components/hooks/useProjectUpdate';
import { useNow } from '../../components/hooks/useSchedule';
import { resetToProject } from '../../components/navigation/resetToProject';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { duplicateProject } from '../../domain/projects/duplicateProject';
import {
  getRunFinish,
  getRunFormValues,
  getMedianHoursByStepId,
  validateRunForm,
} from '../../domain/projects/runInput';
import { createSuccess } from '../../domain/result';
import { useAppDispatch } from '../../store/hooks';
import { addProject } from '../../store/projectThunks';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { RunStartField } from './RunStartField';
import { RunSummaryCard } from './RunSummaryCard';
import { MedianDurationsField } from './MedianDurationsField';

export const RunAgainScreen = withProject<ScreenProps<'RunAgain'>>(function RunAgain({
  project: source,
  navigation,
}) {
  const dispatch = useAppDispatch();
  const applySourceUpdate = useProjectUpdate(source.id);
  const getProjectNames = useProjectNames();
  const now = useNow();
  const form = useForm(() => getRunFormValues(source, getProjectNames(), now), validateRunForm);
  const { values, errors, updateValues } = form;

  const pastRuns = usePastRuns(source.processId);
  const medianHoursByStepId = useMemo(
    () => getMedianHoursByStepId(source, pastRuns),
    [source, pastRuns],
  );
  const finishes = useMemo(
    () => ({
      estimated: getRunFinish(source, values.startAt, now),
      median: getRunFinish(source, values.startAt, now, medianHoursByStepId),
    }),
    [source, values.startAt, now, medianHoursByStepId],
  );

  function createRun() {
    form.submitValues(({ name, startAt, usesMedianDurations, archivesSource }) => {
      const estHoursByStepId = usesMedianDurations ? medianHoursByStepId : undefined;
      const run = dispatch(
        addProject((context) =>
          duplicateProject(source, { name, startAt, estHoursByStepId }, context),
        ),
      );
      if (archivesSource)
        applySourceUpdate((current) => createSuccess({ ...current, isArchived: true }));
      form.allowLeaving();
      resetToProject(navigation, run.id, ['ProjectHome']);
      return true;
    });
  }

  return (
    <FormScreen
      scrollRequest={form.scrollRequest}
      footer={<Button label="Create run" onPress={createRun} />}
    >
      <FormSection fieldName="name">
        <TextField
          label="Name"
          returnKeyType="done"
          value={values.name}
          error={errors.name}
          onChangeText={(name) => updateValues({ name })}
        />
      </FormSection>
      <RunStartField
        source={source}
        startAt={values.startAt}
        onChange={(startAt) => updateValues({ startAt })}
      />
      <RunSummaryCard
        source={source}
        startAt={values.startAt}
        expectedFinish={values.usesMedianDurations ? finishes.median : finishes.estimated}
      />
      {medianHoursByStepId.size > 0 && (
        <MedianDurationsField
          source={source}
          medianHoursByStepId={medianHoursByStepId}
          finishShiftMs={(finishes.median ?? 0) - (finishes.estimated ?? 0)}
          isOn={values.usesMedianDurations}
          onChange={(usesMedianDurations) => updateValues({ usesMedianDurations })}
        />
      )}
      {!source.isArchived && (
        <RowGroup>
          <SwitchRow
            title={`Archive ${source.name}`}
            subtitle="It leaves the list and stays in History"
            isOn={values.archivesSource}
            onChange={(archivesSource) => updateValues({ archivesSource })}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
});
