import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Workflow from 'lucide-react-native/icons/workflow';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { withProject, type ProjectScreenProps } from '../../components/navigation/withProject';
import { hasWorkBegun } from '../../domain/model/lookups';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACE } from '../../ui/theme';
import { ExportImageButton } from './export/ExportImageButton';
import { FlowView } from './flow/FlowView';
import { StepsView } from './steps/StepsView';
import { TimelineView } from './timeline/TimelineView';

/** Below this width, the icons would push the two main buttons onto separate lines. */
const MIN_WIDTH_FOR_BUTTON_ICONS = 360;

const VIEW_OPTIONS = [
  { value: 'steps', label: 'Steps' },
  { value: 'flow', label: 'Flow' },
  { value: 'timeline', label: 'Timeline' },
] as const;

function ProcessMap({ project, navigation }: ProjectScreenProps<'ProcessMap'>) {
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('steps');
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_BUTTON_ICONS;
  const projectId = project.id;
  const isUnderWay = hasWorkBegun(project);

  const openStep = useCallback(
    (stepId: string) =>
      navigation.navigate(isUnderWay ? 'StepDetail' : 'StepEditor', { projectId, stepId }),
    [navigation, projectId, isUnderWay],
  );

  function openPasteSteps() {
    navigation.navigate('PasteSteps', { projectId });
  }

  const mainButtons = (
    <ButtonRow>
      <Button
        label="Draft with AI"
        icon={hasRoomForIcons ? Sparkles : undefined}
        variant="secondary"
        onPress={() => navigation.navigate('AiChat', { projectId })}
      />
      <Button
        label="Add step"
        icon={hasRoomForIcons ? Plus : undefined}
        onPress={() => navigation.navigate('StepEditor', { projectId })}
      />
    </ButtonRow>
  );

  if (project.steps.length === 0) {
    return (
      <Screen isScrollable footer={mainButtons}>
        <EmptyState
          icon={Workflow}
          title="No steps yet"
          message="Add the steps one by one, describe the work to AI, or paste a list that you already have."
        >
          <Button
            label="Paste steps"
            icon={ClipboardPaste}
            variant="plain"
            onPress={openPasteSteps}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          {!isUnderWay && (
            <Button
              label="Go to the board to start"
              icon={ArrowRight}
              variant="plain"
              onPress={() => navigation.popTo('ProjectHome', { projectId })}
            />
          )}
          {mainButtons}
        </>
      }
    >
      <Header>
        <ExportImageButton project={project} />
      </Header>
      <View style={styles.segments}>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'steps' && (
        <StepsView project={project} onOpenStep={openStep} onPasteSteps={openPasteSteps} />
      )}
      {view === 'flow' && <FlowView project={project} onOpenStep={openStep} />}
      {view === 'timeline' && <TimelineView project={project} onOpenStep={openStep} />}
    </Screen>
  );
}

export const ProcessMapScreen = withProject(ProcessMap);

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
