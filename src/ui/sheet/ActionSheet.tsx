import { RowGroup } from '../Card';
import { Icon, type IconGlyph } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action closes it first. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, description, icon, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={<Icon glyph={icon} color={isDestructive ? 'danger' : 'accent'} size={22} />}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
