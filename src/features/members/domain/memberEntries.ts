import { matchesSearch } from '../../../shared/domain/names';
import type { LocalMember } from './memberRules';

interface MemberEntry {
  member: LocalMember;
  groupSize: number;
  isFirst: boolean;
  isLast: boolean;
}

/** Returns the matching members in two groups: the open invitations, then the active members. */
export function listMemberEntries(members: LocalMember[], searchText: string): MemberEntry[] {
  const matches = members.filter(({ displayName, inviteEmail, organisation }) =>
    matchesSearch(searchText, displayName, inviteEmail, organisation),
  );
  return ['invited', 'active'].flatMap(status =>
    matches
      .filter(member => member.status === status)
      .map((member, index, group) => ({
        member,
        groupSize: group.length,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
  );
}
