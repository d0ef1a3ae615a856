export { findMemberByUserId, listMembers } from './infrastructure/memberQueries';
