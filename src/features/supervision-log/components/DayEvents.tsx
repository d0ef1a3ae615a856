import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { joinParts } from '../../../shared/domain/joinParts';
import { PagedListCard, Section, Text } from '../../../shared/ui';
import { getActionLabel, RecordRow } from '../../records';
import { formatEventTime, type LogDay, type LogEvent } from '../domain/logEvents';
import {
  listDayDecisions,
  listDayRecords,
  listQueuedDecisions,
} from '../infrastructure/eventQueries';

function EventRow({ event, day }: { event: LogEvent; day: LogDay }): ReactElement {
  const { t } = useTranslation();
  const details = joinParts(
    event.action && getActionLabel(event.type, event.action),
    formatEventTime(event, day),
    event.outboxState && t(`sync.states.${event.outboxState}`),
  );
  return (
    <RecordRow
      record={{ ...event, id: event.recordId }}
      subtitle={
        <>
          {event.serialNo && (
            <>
              <Text variant="mono">{event.serialNo}</Text>
              {' · '}
            </>
          )}
          {details}
        </>
      }
    />
  );
}

interface EventSectionProps {
  title: string;
  day: LogDay;
  events?: LogEvent[];
}

function EventSection({ title, day, events = [] }: EventSectionProps): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <PagedListCard
        items={events}
        renderItem={event => (
          <EventRow key={`${event.recordId}:${event.startAt}`} event={event} day={day} />
        )}
      />
    </Section>
  );
}

export function DayRecords({ day }: { day: LogDay }): ReactElement {
  const { t } = useTranslation();
  const { data } = useLocalQuery(['logDayRecords', day], database => listDayRecords(database, day));
  return <EventSection title={t('log.records')} day={day} events={data} />;
}

interface DayDecisionsProps {
  day: LogDay;
  authorId: string;
  authorName?: string;
}

export function DayDecisions({ day, authorId, authorName }: DayDecisionsProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = useWorkspace().userId === authorId;
  const { data } = useLocalQuery(['logDayDecisions', day, authorId], database => [
    ...listDayDecisions(database, day, authorId),
    ...(isOwn ? listQueuedDecisions(database, day) : []),
  ]);
  const title = isOwn ? t('log.ownDecisions') : t('log.decisionsBy', { name: authorName });
  return <EventSection title={title} day={day} events={data} />;
}
