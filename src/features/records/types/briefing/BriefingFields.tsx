import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Section, SegmentedControl, TextButton } from '../../../../shared/ui';
import { ClosingFields } from '../../components/editor/CommonSections';
import {
  bindField,
  type FieldBinding,
  type SectionProps,
} from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import { OpeningFields, ProcessAndTeamFields } from '../../components/editor/SubjectFields';

const LEVELS = ['project', 'section', 'team'] as const;
const TEXT_KEYS = ['method', 'qualityRequirements', 'safetyMeasures'] as const;

const LevelField = memo(function LevelField({
  path,
  value,
  setFieldValue,
}: FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('briefing.level')}>
      <SegmentedControl
        label={t('briefing.level')}
        choices={LEVELS.map(level => ({ value: level, label: t(`briefing.levels.${level}`) }))}
        selectedValue={value}
        onSelect={level => setFieldValue(path, level)}
      />
    </Field>
  );
});

export function BriefingFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OpeningFields form={form} />
      <ProcessAndTeamFields form={form} />
      <LevelField {...bindField(form, 'extra.level')} />
      <FormTextField
        isWrapping
        label={t('briefing.briefer')}
        autoCapitalize="words"
        {...bindField(form, 'extra.briefer')}
      />
      <ClosingFields form={form} />
    </>
  );
}

export function BriefingTextSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && TEXT_KEYS.some(key => form.values.extra[key] !== '')) setIsExpanded(true);

  return (
    <Section title={t('briefing.contentTitle')}>
      <FormTextField isWrapping label={t('briefing.topic')} {...bindField(form, 'extra.topic')} />
      {isExpanded ? (
        TEXT_KEYS.map(key => (
          <FormTextField
            key={key}
            multiline
            label={t(`briefing.${key}`)}
            {...bindField(form, `extra.${key}`)}
          />
        ))
      ) : (
        <TextButton
          icon={Plus}
          label={t('briefing.addText')}
          className="self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
