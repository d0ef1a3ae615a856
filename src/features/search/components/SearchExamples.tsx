import Hash from 'lucide-react-native/icons/hash';
import Milestone from 'lucide-react-native/icons/milestone';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, ScreenScrollView, Section } from '../../../shared/ui';

const EXAMPLES = [
  { kind: 'words', icon: Type, tone: 'blue' },
  { kind: 'serial', icon: Hash, tone: 'violet' },
  { kind: 'stake', icon: Milestone, tone: 'teal' },
] as const;

/** Sits at the top, where the keyboard does not cover it. */
export function SearchExamples(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <Section title={t('search.examples.title')}>
        <ListCard>
          {EXAMPLES.map(({ kind, icon, tone }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`search.examples.${kind}.title`)}
              subtitle={t(`search.examples.${kind}.hint`)}
            />
          ))}
        </ListCard>
      </Section>
    </ScreenScrollView>
  );
}
