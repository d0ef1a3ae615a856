import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import {
  Banner,
  Card,
  IconTile,
  ListCard,
  ListRow,
  PagedListCard,
  ScreenScrollView,
  Section,
} from '../../../shared/ui';
import type { WorkItemPage } from '../infrastructure/workItemPage';
import { NextStepBar } from './NextStepBar';
import { SupervisionCounts } from './SupervisionCounts';
import { WorkItemProgressRow } from './WorkItemProgressRow';
import { WorkItemStepRow } from './WorkItemStepRow';

export function WorkItemOverview({ page }: { page: WorkItemPage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const nowMs = useNow();
  const { ancestors, approvedCount, children, nextStep, steps, workItem } = page;
  const stepsCard = (
    <Card>
      {steps.map(step => (
        <WorkItemStepRow key={step.type} page={page} step={step} nowMs={nowMs} />
      ))}
    </Card>
  );
  return (
    <>
      <ScreenScrollView onRefresh={refresh}>
        {workItem.archived && (
          <Banner
            icon={Archive}
            tone="gray"
            title={t('stakeMap.page.archived.title')}
            message={t('stakeMap.page.archived.message')}
          />
        )}
        {children.length === 0 ? (
          stepsCard
        ) : (
          <>
            <Section title={t('stakeMap.page.parts', { count: children.length })}>
              <PagedListCard
                items={children}
                renderItem={child => <WorkItemProgressRow key={child.id} workItem={child} />}
              />
            </Section>
            <Section title={t('stakeMap.page.allParts')}>{stepsCard}</Section>
          </>
        )}
        <SupervisionCounts page={page} />
        {approvedCount > 0 && (
          <ListCard>
            <ListRow
              leading={<IconTile icon={FolderCheck} tone="green" />}
              title={t('stakeMap.page.document')}
              subtitle={t('stakeMap.approvedRecordCount', { count: approvedCount })}
              onPress={() =>
                navigation.navigate('QcDocument', {
                  projectId: workItem.projectId,
                  workItemId: workItem.id,
                })
              }
            />
          </ListCard>
        )}
        {ancestors.length > 0 && (
          <Section title={t('stakeMap.page.partOf')}>
            <ListCard>
              {ancestors.map(ancestor => (
                <WorkItemProgressRow key={ancestor.id} workItem={ancestor} />
              ))}
            </ListCard>
          </Section>
        )}
      </ScreenScrollView>
      {nextStep && <NextStepBar workItem={workItem} nextStep={nextStep} />}
    </>
  );
}
