import { useState } from 'react';
import { withProject, type ProjectScreenProps } from '../../components/navigation/withProject';
import { StepListEditor } from './StepListEditor';
import { StepListPreview, type PreviewedDraft } from './StepListPreview';

function PasteSteps({ project }: ProjectScreenProps<'PasteSteps'>) {
  const [text, setText] = useState('');
  const [previewedDraft, setPreviewedDraft] = useState<PreviewedDraft | null>(null);
  return previewedDraft ? (
    <StepListPreview
      project={project}
      {...previewedDraft}
      onClose={() => setPreviewedDraft(null)}
    />
  ) : (
    <StepListEditor
      project={project}
      text={text}
      onChangeText={setText}
      onPreview={setPreviewedDraft}
    />
  );
}

export const PasteStepsScreen = withProject(PasteSteps);
