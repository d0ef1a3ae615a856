import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '../../src/shared/domain/models';
import { createPdfBytes } from '../support/sampleFiles';
import type { ContractProject } from './support/createContractProject';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

async function addDrawing(
  { admin, projectId }: ContractProject,
  fields: Partial<ApiSchemas['DrawingInput']> = {},
) {
  const id = randomUUID();
  const file = await admin.callOperation('uploadAttachment', {
    body: { id: randomUUID(), projectId, drawingId: id, kind: 'pdf', file: createPdfBytes() },
  });
  return admin.callOperation('saveDrawing', {
    id,
    body: {
      projectId,
      number: 'D-01',
      title: 'Pier',
      revision: 'A',
      fileAttachmentId: file.id,
      ...fields,
    },
  });
}

const CASES: ContractCase[] = [
  [
    'a new revision',
    'success',
    async project => {
      const { id } = await addDrawing(project);
      await addDrawing(project, { revision: 'B', supersedesDrawingId: id });
      await project.contractor.callOperation('listDrawings', { id: project.projectId });
    },
  ],
  [
    'a revision that exists',
    'duplicate_drawing_revision',
    async project => {
      await addDrawing(project);
      await addDrawing(project, { number: 'd-01', revision: 'a' });
    },
  ],
  [
    'a revision that does not name the current one',
    'drawing_revision_outdated',
    async project => {
      await addDrawing(project);
      await addDrawing(project, { revision: 'B', supersedesDrawingId: null });
    },
  ],
  [
    'a drawing without its file',
    'attachment_missing',
    project => addDrawing(project, { fileAttachmentId: randomUUID() }),
  ],
  [
    'a new title',
    'success',
    async project => {
      const drawing = await addDrawing(project);
      await project.admin.callOperation('saveDrawing', {
        id: drawing.id,
        body: { ...drawing, title: 'Deck' },
      });
    },
  ],
  [
    'a new number for a stored drawing',
    'validation_failed',
    async project => {
      const drawing = await addDrawing(project);
      await project.admin.callOperation('saveDrawing', {
        id: drawing.id,
        body: { ...drawing, number: 'D-02' },
      });
    },
  ],
  [
    'an edit by a supervisor',
    'forbidden',
    async project => {
      const drawing = await addDrawing(project);
      await project.supervisor.callOperation('saveDrawing', { id: drawing.id, body: drawing });
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
