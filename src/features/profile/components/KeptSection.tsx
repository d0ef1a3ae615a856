import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { ListRow, Section } from '../../../shared/ui';
import { getDraftLabel } from '../domain/labels';
import { useOutboxPage } from '../hooks/useOutboxPage';
import { listBlockedDrafts } from '../infrastructure/blockedDrafts';
import { EntityTile } from './EntityTile';
import { OutboxCard } from './OutboxCard';

/** Lists the user's work that will never upload by itself. Without any, it is absent. */
export function KeptSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keptPage = useOutboxPage(['kept']);
  const { data: drafts = [] } = useLocalQuery(['blockedDrafts'], listBlockedDrafts);
  if (!keptPage || keptPage.totalCount + drafts.length === 0) return null;

  return (
    <Section title={t('sync.states.kept')}>
      <OutboxCard page={keptPage}>
        {drafts.map(draft => (
          <ListRow
            key={`${draft.kind}:${draft.id}`}
            leading={
              <EntityTile
                entity={draft.kind === 'action' ? 'record' : draft.kind}
                recordType={draft.type}
              />
            }
            title={draft.title || getDraftLabel(draft)}
            subtitle={t(`profile.draft.summaries.${draft.blocker}`)}
            onPress={() =>
              navigation.navigate('BlockedDraft', { kind: draft.kind, draftId: draft.id })
            }
          />
        ))}
      </OutboxCard>
    </Section>
  );
}
