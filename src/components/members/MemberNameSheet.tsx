import type { ComponentProps } from 'react';
import { TextPromptSheet } from '../../ui/sheet/TextPromptSheet';

type MemberNameSheetProps = Pick<
  ComponentProps<typeof TextPromptSheet>,
  'title' | 'initialText' | 'submitLabel' | 'onSubmit' | 'onClose'
>;

export function MemberNameSheet(props: MemberNameSheetProps) {
  return <TextPromptSheet {...props} label="Name" hint="Use a nickname" />;
}
