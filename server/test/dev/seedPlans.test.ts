import { afterEach, describe, expect, it, vi } from 'vitest';

/** The plans are dated from the time at which their modules load. */
async function listTimelinesPlannedAt(now) {
  vi.resetModules();
  vi.setSystemTime(now);
  const { planQingshan } = await import('../../dev/seed/content/qingshan/project.js');
  const { scheduleActions } = await import('../../dev/seed/planning/schedule.js');
  return planQingshan().records.map(record => ({
    title: record.title,
    times: [record.occurredAt, ...scheduleActions(record).map(action => action.at)],
  }));
}

afterEach(() => vi.useRealTimers());

describe.each(['00:05', '10:59', '11:00', '17:59', '23:55'])('demo data planned at %s', time => {
  const now = new Date(`2027-03-15T${time}`);

  it('has no action in the future', async () => {
    const timelines = await listTimelinesPlannedAt(now);

    expect(timelines.filter(({ times }) => times.some(at => at > now))).toEqual([]);
  });

  it('keeps every timeline in order', async () => {
    const timelines = await listTimelinesPlannedAt(now);

    expect(
      timelines.filter(({ times }) => times.some((at, index) => at < times[index - 1])),
    ).toEqual([]);
  });
});
