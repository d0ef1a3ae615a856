import Equal from 'lucide-react-native/icons/equal';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../../shared/application/workspaceContext';
import type { ApprovalAction } from '../../../../shared/domain/models';
import { Banner, IconTile, ListCard, ListRow, Section } from '../../../../shared/ui';
import type { RecordChange } from '../../domain/recordChanges';
import { ExpandableList } from '../ExpandableList';
import { ChangeRow } from './ChangeRow';

interface ChangesBannerProps {
  changeCount: number;
  onPress: () => void;
}

export function ChangesBanner({ changeCount, onPress }: ChangesBannerProps): ReactElement {
  const { t } = useTranslation();
  const hasChanges = changeCount > 0;
  return (
    <Banner
      icon={GitCompareArrows}
      tone={hasChanges ? 'blue' : 'amber'}
      title={
        hasChanges
          ? t('approvals.changes.banner', { count: changeCount })
          : t('approvals.changes.unchangedBanner')
      }
      onPress={onPress}
    />
  );
}

interface ChangesSectionProps {
  changes: RecordChange[];
  returnAction: ApprovalAction | undefined;
}

export function ChangesSection({ changes, returnAction }: ChangesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();

  return (
    <Section
      title={t(
        returnAction?.actorId === userId ? 'approvals.changes.ownTitle' : 'approvals.changes.title',
      )}
    >
      <ExpandableList items={changes}>
        {visibleChanges => (
          <ListCard>
            {changes.length === 0 && (
              <ListRow
                leading={<IconTile icon={Equal} tone="amber" />}
                title={t('approvals.changes.unchanged')}
                subtitle={t('approvals.changes.unchangedHint')}
              />
            )}
            {visibleChanges.map((change, index) => (
              <ChangeRow key={index} change={change} />
            ))}
          </ListCard>
        )}
      </ExpandableList>
    </Section>
  );
}
