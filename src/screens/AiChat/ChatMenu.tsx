import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { clearThread } from '../../domain/ai/chatThread';
import type { Project } from '../../domain/model/project';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet } from '../../ui/sheet/ActionSheet';

interface ChatMenuProps {
  project: Project;
  isSending: boolean;
  onOpenSettings: () => void;
}

export function ChatMenu({ project, isSending, onOpenSettings }: ChatMenuProps) {
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const [isOpen, setIsOpen] = useState(false);

  function clearConversation() {
    const change = applyUpdate(clearThread);
    if (change) showUndoToast(change, { message: 'Conversation cleared' });
  }

  return (
    <>
      <Header>
        <IconButton icon={Ellipsis} label="Conversation options" onPress={() => setIsOpen(true)} />
      </Header>
      {isOpen && (
        <ActionSheet
          title="Conversation"
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: 'AI settings',
              description: 'Provider, key, model and consent',
              icon: Settings,
              isDisabled: isSending,
              onPress: onOpenSettings,
            },
            {
              label: 'Clear conversation',
              description: 'The map stays as it is',
              icon: Eraser,
              isDestructive: true,
              isDisabled: isSending || project.chatMessages.length === 0,
              onPress: clearConversation,
            },
          ]}
        />
      )}
    </>
  );
}
