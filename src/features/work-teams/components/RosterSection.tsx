import type { FormikProps } from 'formik';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  bindTextField,
  Button,
  Field,
  getFieldError,
  IconButton,
  Section,
  TextBox,
  TextField,
} from '../../../shared/ui';
import { parseRoster } from '../domain/parseRoster';
import {
  getWorkerLimitMessage,
  MAX_WORKER_COUNT,
  type TeamFormValues,
} from '../domain/workTeamForm';
import type { RosterEntry } from '../domain/workTeams';

type TeamForm = FormikProps<TeamFormValues>;

interface RosterRowProps extends Pick<TeamForm, 'setFieldValue' | 'setValues'> {
  index: number;
  worker: RosterEntry;
  nameError?: string;
  tradeError?: string;
}

const RosterRow = memo(function RosterRow({
  index,
  worker,
  nameError,
  tradeError,
  setFieldValue,
  setValues,
}: RosterRowProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const removeWorker = (): void =>
    void setValues(values => ({
      ...values,
      roster: values.roster.filter(other => other !== worker),
    }));

  return (
    <Field error={nameError ?? tradeError}>
      <View className="-mr-3 flex-row items-center">
        <View className="mr-2 flex-[1.2]">
          <TextBox
            label={t('workTeams.roster.name', { number })}
            placeholder={t('workTeams.roster.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            hasError={nameError !== undefined}
            value={worker.name}
            onChangeText={text => void setFieldValue(`roster.${index}.name`, text)}
          />
        </View>
        <View className="flex-1">
          <TextBox
            label={t('workTeams.roster.trade', { number })}
            placeholder={t('workTeams.roster.tradePlaceholder')}
            hasError={tradeError !== undefined}
            value={worker.trade}
            onChangeText={text => void setFieldValue(`roster.${index}.trade`, text)}
          />
        </View>
        <IconButton
          icon={X}
          iconSize={18}
          color="muted-foreground"
          label={t('workTeams.roster.remove', { number })}
          onPress={removeWorker}
        />
      </View>
    </Field>
  );
});

export function RosterSection({ form }: { form: TeamForm }): ReactElement {
  const { t } = useTranslation();
  const { roster, rosterText } = form.values;
  const typedWorkers = parseRoster(rosterText);
  const isOverLimit = roster.length + typedWorkers.length > MAX_WORKER_COUNT;
  const title = t('workTeams.roster.title');

  const addTypedWorkers = (): void =>
    void form.setValues({ ...form.values, roster: [...roster, ...typedWorkers], rosterText: '' });

  return (
    <Section title={roster.length > 0 ? `${title} · ${roster.length}` : title}>
      {roster.length > 0 && (
        <View className="gap-2">
          {roster.map((worker, index) => (
            <RosterRow
              key={index}
              index={index}
              worker={worker}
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
