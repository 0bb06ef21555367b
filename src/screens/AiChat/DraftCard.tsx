import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { ApplyDraftButton } from '../../components/drafts/ApplyDraftButton';
import { DraftPreview } from '../../components/drafts/DraftPreview';
import { useAppNavigation } from '../../components/navigation/routes';
import { markDraftApplied } from '../../domain/ai/chatThread';
import { createReplyDraft } from '../../domain/ai/createReplyDraft';
import type { ReplyStep } from '../../domain/ai/parseReply';
import { formatCount } from '../../domain/format/quantities';
import type { ChatMessage, Project } from '../../domain/model/project';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

interface DraftProps {
  project: Project;
  message: ChatMessage;
  replySteps: ReplyStep[];
}

/** Only the latest unapplied draft is expanded, so the thread offers one "Apply to map". */
export function DraftCard({ isLatest, ...draftProps }: DraftProps & { isLatest: boolean }) {
  const { project, message, replySteps } = draftProps;
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isApplied = message.appliedAt !== undefined;

  if (isLatest && !isApplied) return <ApplicableDraft {...draftProps} />;

  if (isLatest) {
    return (
      <RowGroup>
        <ListRow
          title="Applied to the map"
          value="View"
          leading={<Icon glyph={CircleCheck} color="success" size={22} />}
          hasChevron
          onPress={() => navigation.popTo('ProcessMap', { projectId: project.id })}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={isApplied ? 'Applied earlier' : 'Earlier draft'}
          value={formatCount(replySteps.length, 'step')}
          leading={<Icon glyph={History} size={22} />}
          trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="outline" size={18} />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && <ApplicableDraft {...draftProps} onApplied={() => setIsExpanded(false)} />}
    </>
  );
}

function ApplicableDraft({
  project,
  message,
  replySteps,
  onApplied,
}: DraftProps & { onApplied?: () => void }) {
  const draft = useMemo(
    () => createReplyDraft(replySteps, project.steps),
    [replySteps, project.steps],
  );
  if (!draft.ok) return <Notice icon={CircleAlert} tone="neutral" message={draft.error} />;
  return (
    <DraftPreview project={project} draft={draft.value}>
      <ApplyDraftButton
        project={project}
        draft={draft.value}
        afterApply={(applied, context) => markDraftApplied(applied, message.id, context)}
        onApplied={onApplied}
      />
    </DraftPreview>
  );
}
