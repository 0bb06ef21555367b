import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/SectionHeader';
import { Touchable } from '../../ui/Touchable';

interface DoneHeaderProps {
  stepCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function DoneHeader({ stepCount, isExpanded, onToggle }: DoneHeaderProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      <SectionHeader
        title="Done"
        count={stepCount}
        trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} />}
      />
    </Touchable>
  );
}
