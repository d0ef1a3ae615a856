import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SyncBanner,
} from '../../../shared/ui';
import { MonthCalendar } from '../components/MonthCalendar';
import { RefusalBanners } from '../components/RefusalBanners';
import { SelectedDay } from '../components/SelectedDay';
import { SupervisorList } from '../components/SupervisorList';
import { WriteEntryBar } from '../components/WriteEntryBar';
import { getLocalDate, getMonth } from '../domain/logDates';
import { canWriteLog } from '../domain/logForm';
import { listMonthEntries } from '../infrastructure/entryQueries';

export function SupervisionLogScreen({
  navigation,
  route,
}: MainScreenProps<'SupervisionLog'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const refresh = useRefresh();
  const today = getLocalDate(useNow());
  const [date, setDate] = useState(route.params.date ?? today);
  const month = getMonth(date);
  const query = useLocalQuery(['logMonth', projectId, month], database =>
    listMonthEntries(database, projectId, month),
  );
  const entries = query.data ?? [];
  const ownDates = entries.filter(entry => entry.authorId === userId).map(entry => entry.date);

  if (project.role === 'contractor') {
    return (
      <Screen>
        <ScreenHeader title={t('log.title')} />
        <SupervisorList projectId={projectId} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('log.title')}
        subtitle={entries.length > 0 ? t('log.monthCount', { count: entries.length }) : undefined}
      >
        {entries.length > 0 && (
          <IconButton
            icon={Share}
            label={t('log.share')}
            onPress={() => navigation.navigate('QcDocument', { projectId, logMonth: month })}
          />
        )}
      </ScreenHeader>
      <SyncBanner />
      <ScreenScrollView onRefresh={refresh}>
        {canWriteLog(project) && <RefusalBanners projectId={projectId} />}
        <MonthCalendar
          selectedDate={date}
          today={today}
          entryDates={new Set(entries.map(entry => entry.date))}
          ownEntryDates={canWriteLog(project) ? new Set(ownDates) : null}
          onSelect={setDate}
        />
        <QueryView query={query}>
          {() => <SelectedDay date={date} entries={entries.filter(entry => entry.date === date)} />}
        </QueryView>
      </ScreenScrollView>
      {canWriteLog(project) && <WriteEntryBar projectId={projectId} date={date} />}
    </Screen>
  );
}
