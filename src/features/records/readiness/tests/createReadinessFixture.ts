import { createPhone, createProjectFixture, openTestWorkspace } from '../../../../../test';
import type { RecordStatus } from '../../../../shared/domain/models';

interface StepFields {
  status?: RecordStatus;
  teamName?: string;
  workProcess?: string;
  workItemId?: string;
  photoCount?: number;
}

/** Bridge 1 (Ana Silva, Musa Karim) performs Pier column. Its records are approved by default. */
export function createReadinessFixture() {
  const fixture = createProjectFixture();
  const { server, contractor } = fixture;
  const team = fixture.addWorkTeam({
    name: 'Bridge 1',
    workProcesses: ['Pier column'],
    roster: [{ name: 'Ana Silva' }, { name: 'Musa Karim' }],
  });

  function createFields({
    teamName = 'Bridge 1',
    workProcess = 'Pier column',
    ...fields
  }: StepFields) {
    return { status: 'approved' as const, ...fields, extra: { teamName, workProcess } };
  }

  function addBriefing({
    signers = ['Ana Silva'],
    ...stepFields
  }: StepFields & { signers?: string[] } = {}) {
    const { extra, ...fields } = createFields(stepFields);
    const signedAt = server.clock.getTimestamp();
    const signatures = signers.map(attendee => ({ attendee, path: 'M0 0L9 9', signedAt }));
    const attendees = ['Ana Silva', 'Musa Karim'];
    return fixture.addRecord('briefing', { ...fields, extra: { ...extra, attendees, signatures } });
  }

  return {
    ...fixture,
    team,
    addBriefing,
    addFirstPiece: (fields: StepFields = {}) =>
      fixture.addRecord('firstPiece', createFields(fields)),
    addTeamPiece: (fields: StepFields = {}) =>
      fixture.addRecord('teamFirstPiece', createFields(fields)),
    openDatabase: async () => (await openTestWorkspace(createPhone(server, contractor))).database,
  };
}

export type ReadinessFixture = ReturnType<typeof createReadinessFixture>;
