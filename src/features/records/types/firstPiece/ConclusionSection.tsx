import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Section, TextField } from '../../../../shared/ui';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
  RemoveItemButton,
} from '../../components/editor/ItemListSection';
import type { TreatedProblem } from '../../domain/detailRows';

const BLANK_PROBLEM: TreatedProblem = { problem: '', treatment: '' };

function ProblemRow(row: ItemRowProps<TreatedProblem>): ReactElement {
  const { t } = useTranslation();
  const number = row.index + 1;
  const label = t('firstPiece.problems.problem', { number });
  return (
    <View className="gap-3 p-3.5">
      <Field label={label}>
        <View className="flex-row gap-2.5">
          <TextField
            isLabelHidden
            isWrapping
            autoFocus={row.item === BLANK_PROBLEM}
            className="flex-1"
            label={label}
            placeholder={t('firstPiece.problems.problemPlaceholder')}
            {...bindItemField(row, 'problem')}
          />
          <RemoveItemButton label={t('firstPiece.problems.remove', { number })} row={row} />
        </View>
      </Field>
      <TextField
        multiline
        label={t('firstPiece.problems.treatment')}
        placeholder={t('firstPiece.problems.treatmentPlaceholder')}
        {...bindItemField(row, 'treatment')}
      />
    </View>
  );
}

export function ConclusionSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(form.values.extra.conclusion !== '');
  const expandAction = { label: t('firstPiece.addConclusion'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <ItemListSection
        form={form}
        path="extra.problems"
        title={t('firstPiece.problems.sectionTitle')}
        addLabel={t('firstPiece.problems.add')}
        blankItem={BLANK_PROBLEM}
        Row={ProblemRow}
      />
      <Section
        title={t('records.sections.conclusion')}
        action={isExpanded ? undefined : expandAction}
      >
        {isExpanded ? (
          <FormTextField
            multiline
            isLabelHidden
            autoFocus={form.values.extra.conclusion === ''}
            label={t('records.sections.conclusion')}
            placeholder={t('firstPiece.conclusionPlaceholder')}
            {...bindField(form, 'extra.conclusion')}
          />
        ) : null}
      </Section>
    </>
  );
}
