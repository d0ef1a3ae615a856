import { createProjectFixture } from '../../../../test';
import type { RecordType } from '../../../shared/domain/models';
import { BLANK_DEFINITION, getMeasurementValues } from '../../measurements';
import type { ExtraValues } from '../domain/recordForm';
import { reviewSubmission } from '../infrastructure/draftSubmission';
import { startRecord } from './editorSessions';

const SUBJECT = { workProcess: 'Rebar fixing', teamName: 'Bridge 1' };
const NO_SUBJECT_WARNING = 'Without a team and a work process, this won’t clear a team to start.';

async function listWarnings(
  type: RecordType,
  extra: Partial<ExtraValues>,
  fixture = createProjectFixture(),
) {
  const { workspace, values } = await startRecord(fixture, type, SUBJECT, extra);
  return reviewSubmission(workspace.database, values);
}

it.each(['teamName', 'workProcess'])('warns of a team briefing without a %s', async key => {
  expect(await listWarnings('briefing', { [key]: '' })).toContain(NO_SUBJECT_WARNING);
});

it('expects no team on a project briefing', async () => {
  const warnings = await listWarnings('briefing', { level: 'project', teamName: '' });

  expect(warnings).not.toContain(NO_SUBJECT_WARNING);
});

it('warns of a first piece without a team', async () => {
  expect(await listWarnings('firstPiece', { teamName: '' })).toContain(
    'No team is named, so the team that built it will need a second piece.',
  );
});

it('warns of a linked briefing that is not approved', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('briefing', { extra: SUBJECT });

  const warnings = await listWarnings('firstPiece', {}, fixture);

  expect(warnings).toEqual(['The briefing it follows isn’t approved.']);
});

it('warns of a linked briefing that was for another team', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('briefing', { status: 'approved', extra: SUBJECT });

  const warnings = await listWarnings('firstPiece', { teamName: 'Bridge 2' }, fixture);

  expect(warnings).toEqual(['The briefing it follows was for another team, Bridge 1.']);
});

it('warns of readings that lack the design value of their limits', async () => {
  const measurement = { ...BLANK_DEFINITION, name: 'Width', lowerLimit: -10, readings: [150] };

  const warnings = await listWarnings('qualityCheck', {
    measurements: [getMeasurementValues(measurement)],
  });

  expect(warnings).toContain('1 measured item isn’t checked: it lacks readings or limits.');
});

it('warns of concealed works without a photo', async () => {
  expect(await listWarnings('concealedWork', {})).toContain(
    'There is no photo. Concealed works can’t be approved without one.',
  );
});

it('warns of a work item without an approved first piece', async () => {
  expect(await listWarnings('concealedWork', {})).toContain(
    'This work item has no approved first piece.',
  );
});
