import type { RecordContent, RecordStatus, RecordType } from './models';

/** The statuses in which somebody still has to act. */
export const OPEN_STATUSES: RecordStatus[] = ['submitted', 'returned', 'issued', 'replied'];

/** The types that name a team, in the order in which they clear it to start. */
export const TEAM_RECORD_TYPES = ['briefing', 'firstPiece', 'teamFirstPiece'] as const;

/** The types that a contractor submits for approval, in the order of the work. */
export const CONTRACTOR_TYPES: RecordType[] = [
  'briefing',
  'firstPiece',
  'teamFirstPiece',
  'inspectionRequest',
  'concealedWork',
  'qualityCheck',
  'completionTest',
];

export function getProcessName({ extra }: Pick<RecordContent, 'extra'>): string {
  if ('workProcess' in extra) return extra.workProcess;
  return 'processName' in extra ? extra.processName : '';
}

export function getTeamName({ extra }: Pick<RecordContent, 'extra'>): string {
  return 'teamName' in extra ? extra.teamName : '';
}

/** Returns those who signed. Without signatures, an attachment is the sign-in sheet of all attendees. */
export function listBriefedNames(
  { extra }: RecordContent<'briefing'>,
  hasAttachment: boolean,
): string[] {
  if (extra.signatures.length > 0) return extra.signatures.map(signature => signature.attendee);
  return hasAttachment ? extra.attendees : [];
}
