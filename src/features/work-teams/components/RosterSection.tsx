import type { FormikProps } from 'formik';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../shared/domain/joinParts';
import {
  bindTextField,
  Button,
  getFieldError,
  Section,
  TextField,
  useWindowLayout,
} from '../../../shared/ui';
import { parseRoster } from '../domain/parseRoster';
import {
  getWorkerLimitMessage,
  MAX_WORKER_COUNT,
  type TeamFormValues,
} from '../domain/workTeamForm';
import { RosterRow } from './RosterRow';

export function RosterSection({ form }: { form: FormikProps<TeamFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { roster, rosterText } = form.values;
  const typedWorkers = parseRoster(rosterText);
  const isOverLimit = roster.length + typedWorkers.length > MAX_WORKER_COUNT;

  const addTypedWorkers = (): void =>
    void form.setValues({ ...form.values, roster: [...roster, ...typedWorkers], rosterText: '' });

  return (
    <Section
      title={joinParts(t('workTeams.roster.title'), roster.length > 0 && String(roster.length))}
    >
      {roster.length > 0 && (
        <View className={isNarrow ? 'gap-4' : 'gap-2'}>
          {roster.map((worker, index) => (
            <RosterRow
              key={index}
              index={index}
              worker={worker}
              isStacked={isNarrow}
              nameError={getFieldError(form.errors, `roster.${index}.name`)}
              tradeError={getFieldError(form.errors, `roster.${index}.trade`)}
              setFieldValue={form.setFieldValue}
              setValues={form.setValues}
            />
          ))}
        </View>
      )}
      <TextField
        multiline
        label={t('workTeams.roster.input')}
        placeholder={t('workTeams.roster.placeholder')}
        hint={t('workTeams.roster.hint')}
        warning={isOverLimit ? getWorkerLimitMessage() : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        {...bindTextField(form, 'rosterText')}
      />
      {typedWorkers.length > 0 && (
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('workTeams.roster.add', { count: typedWorkers.length })}
          isDisabled={isOverLimit}
          onPress={addTypedWorkers}
        />
      )}
    </Section>
  );
}
