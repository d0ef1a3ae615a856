import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  FieldRow,
  NumberField,
  Text,
  TextField,
  useErrorViewRef,
} from '../../../../shared/ui';
import type { SectionProps } from '../../components/editor/EditorForm';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
} from '../../components/editor/ItemListSection';
import { ItemNameField } from '../../components/editor/ItemNameField';
import {
  BLANK_TEST_ITEM,
  formatDeviation,
  isTestItemPassed,
  parseTestFigures,
  type TestItemValues,
} from '../../domain/testItems';

function TestResult({ item }: { item: TestItemValues }): ReactElement | null {
  const { t } = useTranslation();
  const figures = parseTestFigures(item);
  if (!figures) return null;

  const isPassed = isTestItemPassed(figures);
  const tone = isPassed ? 'green' : 'red';
  return (
    <View
      aria-live="polite"
      className="min-h-touch flex-row flex-wrap items-center gap-2 rounded-input bg-muted px-3.5 py-2.5"
    >
      <Text variant="secondary" color="gray">
        {t('inspections.testItems.deviation')}
      </Text>
      <Text variant="monoLarge" color={tone} className="shrink grow">
        {`${formatDeviation(figures)} ${item.unit}`.trim()}
      </Text>
      <Chip
        icon={isPassed ? Check : X}
        tone={tone}
        label={t(`inspections.testItems.${isPassed ? 'passed' : 'failed'}`)}
      />
    </View>
  );
}

function TestItemRow(row: ItemRowProps<TestItemValues>): ReactElement {
  const { t } = useTranslation();
  const number = row.index + 1;
  // Scrolling to an invalid figure also shows the name of its item.
  const viewRef = useErrorViewRef(row.errors !== undefined);
  return (
    <View ref={viewRef} collapsable={false} className="gap-3 p-3.5">
      <ItemNameField
        row={row}
        autoFocus={row.index > 0 && row.item === BLANK_TEST_ITEM}
        label={t('inspections.testItems.name', { number })}
        placeholder={t('inspections.testItems.namePlaceholder')}
        removeLabel={t('inspections.testItems.remove', { number })}
        {...bindItemField(row, 'name')}
      />
      <FieldRow isFirstWider>
        <NumberField
          label={t('inspections.testItems.designValue')}
          {...bindItemField(row, 'designValue')}
        />
        <NumberField
          isSigned={false}
          label={t('inspections.testItems.tolerance')}
          {...bindItemField(row, 'tolerance')}
        />
      </FieldRow>
      <FieldRow isFirstWider>
        <NumberField
          label={t('inspections.testItems.measured')}
          {...bindItemField(row, 'measured')}
        />
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          label={t('inspections.testItems.unit')}
          {...bindItemField(row, 'unit')}
        />
      </FieldRow>
      <TestResult item={row.item} />
    </View>
  );
}

export function TestItemsSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { testItems } = form.values.extra;
  const measuredItems = testItems.flatMap(item => parseTestFigures(item) ?? []);
  const passCount = measuredItems.filter(isTestItemPassed).length;
  return (
    <ItemListSection
      form={form}
      path="extra.testItems"
      title={
        measuredItems.length === 0
          ? t('records.sections.testItems')
          : t('inspections.testItems.progress', { passCount, totalCount: testItems.length })
      }
      addLabel={t('inspections.testItems.add')}
      blankItem={BLANK_TEST_ITEM}
      Row={TestItemRow}
    />
  );
}
