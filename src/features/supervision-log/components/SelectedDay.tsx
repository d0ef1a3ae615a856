import CloudDownload from 'lucide-react-native/icons/cloud-download';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { IconTile, ListCard, ListRow, Section } from '../../../shared/ui';
import { useIsDownloading } from '../../projects';
import { formatLogDay, getUtcOffsetMinutes } from '../domain/logDates';
import { canWriteLog } from '../domain/logForm';
import type { LocalLogEntry } from '../infrastructure/entryQueries';
import { DayDecisions, DayRecords } from './DayEvents';
import { LogEntryCard } from './LogEntryCard';

interface SelectedDayProps {
  date: string;
  entries: LocalLogEntry[];
}

function NoEntryRow(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const isDownloading = useIsDownloading();
  return isDownloading ? (
    <ListRow
      leading={<IconTile icon={CloudDownload} tone="gray" />}
      title={t('sync.stillDownloading.title')}
      subtitle={t('sync.stillDownloading.hint')}
    />
  ) : (
    <ListRow
      leading={<IconTile icon={NotebookPen} tone="gray" />}
      title={t('log.empty.title')}
      subtitle={t(canWriteLog(project) ? 'log.empty.writerHint' : 'log.empty.readerHint')}
    />
  );
}

export function SelectedDay({ date, entries }: SelectedDayProps): ReactElement {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const mainEntry = entries.find(entry => entry.authorId === userId) ?? entries[0];
  const day = {
    projectId: project.id,
    date,
    utcOffsetMinutes: mainEntry?.utcOffsetMinutes ?? getUtcOffsetMinutes(date),
  };
  return (
    <>
      <Section title={formatLogDay(date)}>
        {entries.map(entry => (
          <LogEntryCard key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <ListCard>
            <NoEntryRow />
          </ListCard>
        )}
      </Section>
      <DayRecords day={day} />
      <DayDecisions day={day} authorId={userId} />
      {entries
        .filter(entry => entry.authorId !== userId)
        .map(entry => (
          <DayDecisions
            key={entry.id}
            day={entry}
            authorId={entry.authorId}
            authorName={entry.authorName}
          />
        ))}
    </>
  );
}
