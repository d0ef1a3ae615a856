import { createProjectFixture, pressButton, typeInto } from '../../../../test';
import { renderRecordDetail } from './renderRecordDetail';

export const RETURN_COMMENT = 'Add the cover readings';

export async function openForReview(fixture = createProjectFixture()) {
  const record = fixture.addRecord('firstPiece', {
    checkpoints: [{ label: 'Ties are tight', result: 'fail' }],
  });
  return { fixture, record, ...(await renderRecordDetail(fixture, fixture.supervisor, record)) };
}

export async function typeReturnComment() {
  await pressButton('Return');
  await typeInto('What needs correcting', RETURN_COMMENT);
}
