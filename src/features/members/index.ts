export { findMemberByUserId, listMembers } from './infrastructure/memberQueries';
export { MemberInvitationScreen } from './screens/MemberInvitationScreen';
export { MembersScreen } from './screens/MembersScreen';
