import type { Member } from '../model/project';

export const MEMBER_COLORS = [
  '#D6336C',
  '#1C7ED6',
  '#F59F00',
  '#12A173',
  '#7950F2',
  '#E8590C',
  '#1098AD',
  '#74A816',
  '#AE3EC9',
  '#6C757D',
] as const;

/** The least used colour; among equals, the first of `MEMBER_COLORS`. */
export function getNextMemberColor(members: readonly Pick<Member, 'color'>[]): string {
  function countUses(color: string): number {
    return members.filter((member) => member.color.toUpperCase() === color).length;
  }
  return MEMBER_COLORS.reduce((leastUsedColor, color) =>
    countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor,
  );
}
