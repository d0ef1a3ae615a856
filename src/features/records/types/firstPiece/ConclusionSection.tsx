import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section, TextField } from '../../../../shared/ui';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
} from '../../components/editor/ItemListSection';
import { ItemNameField } from '../../components/editor/ItemNameField';
import type { TreatedProblem } from '../../domain/detailRows';

const BLANK_PROBLEM: TreatedProblem = { problem: '', treatment: '' };

function ProblemRow(row: ItemRowProps<TreatedProblem>): ReactElement {
  const { t } = useTranslation();
  const number = row.index + 1;
  return (
    <View className="gap-3 p-3.5">
      <ItemNameField
        row={row}
        autoFocus={row.item === BLANK_PROBLEM}
        label={t('firstPiece.problems.problem', { number })}
        placeholder={t('firstPiece.problems.problemPlaceholder')}
        removeLabel={t('firstPiece.problems.remove', { number })}
        {...bindItemField(row, 'problem')}
      />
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
  return (
    <>
      <ItemListSection
        form={form}
        path="extra.problems"
        title={t('firstPiece.problems.sectionTitle')}
        addLabel={t('firstPiece.problems.add')}
        emptyHint={t('firstPiece.problems.emptyHint')}
        blankItem={BLANK_PROBLEM}
        Row={ProblemRow}
      />
      <Section title={t('records.sections.conclusion')}>
        <FormTextField
          multiline
          isLabelHidden
          label={t('records.sections.conclusion')}
          placeholder={t('firstPiece.conclusionPlaceholder')}
          {...bindField(form, 'extra.conclusion')}
        />
      </Section>
    </>
  );
}
