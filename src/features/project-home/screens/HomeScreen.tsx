import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import {
  Banner,
  QueryView,
  Screen,
  ScreenScrollView,
  SyncBanner,
  ToastFooter,
} from '../../../shared/ui';
import { HomeHeader } from '../components/HomeHeader';
import { ModuleGrid } from '../components/ModuleGrid';
import { ProjectLinks } from '../components/ProjectLinks';
import { SetupChecklist } from '../components/SetupChecklist';
import { SummaryPanel } from '../components/SummaryPanel';
import { TodoPreview } from '../components/TodoPreview';
import { useTodoQuery } from '../hooks/useTodoQuery';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { archived, role } = useCurrentProject();
  const refresh = useRefresh();
  const query = useTodoQuery();
  return (
    <Screen>
      <HomeHeader />
      <SyncBanner />
      <QueryView query={query}>
        {todo => (
          <ScreenScrollView onRefresh={refresh}>
            {archived && (
              <Banner
                icon={Archive}
                tone="amber"
                title={t('home.archivedNotice.title')}
                message={t('home.archivedNotice.message')}
              />
            )}
            <SummaryPanel />
            {todo.setupSteps.length > 0 && <SetupChecklist steps={todo.setupSteps} />}
            {role !== 'admin' && <TodoPreview todo={todo} />}
            <ModuleGrid todoItems={todo.items} />
            <ProjectLinks />
          </ScreenScrollView>
        )}
      </QueryView>
      <ToastFooter />
    </Screen>
  );
}
