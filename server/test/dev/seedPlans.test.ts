import { beforeAll, describe, expect, it, vi } from 'vitest';

/** The plans are dated from the time at which their modules load. */
async function listRecordsPlannedAt(now) {
  vi.resetModules();
  vi.setSystemTime(now);
  const { planQingshan } = await import('../../dev/seed/content/qingshan/project.js');
  const { scheduleActions } = await import('../../dev/seed/planning/schedule.js');
  vi.useRealTimers();
  return planQingshan().records.map(record => ({
    title: record.title,
    requestedFor: record.content.extra.requestedFor,
    times: [record.occurredAt, ...scheduleActions(record).map(action => action.at)],
  }));
}

describe.each([
  '2027-01-01T00:05',
  '2027-03-14T10:59',
  '2027-03-15T11:00',
  '2027-07-31T17:59',
  '2028-02-29T23:55',
])('demo data planned at %s', localTime => {
  const now = new Date(localTime);
  let records;

  beforeAll(async () => {
    records = await listRecordsPlannedAt(now);
  });

  it('has no action in the future', () => {
    expect(records.filter(({ times }) => times.some(at => at > now))).toEqual([]);
  });

  it('keeps every timeline in order', () => {
    expect(records.filter(({ times }) => times.some((at, index) => at < times[index - 1]))).toEqual(
      [],
    );
  });

  it('requests every inspection for a time after its submission', () => {
    expect(
      records.filter(
        ({ requestedFor, times: [, submittedAt] }) => new Date(requestedFor) < submittedAt,
      ),
    ).toEqual([]);
  });

  it('has every morning round in the morning', () => {
    const rounds = records.filter(({ title }) => title.startsWith('Morning round'));

    expect(rounds.filter(({ times: [occurredAt] }) => occurredAt.getHours() >= 12)).toEqual([]);
  });
});
