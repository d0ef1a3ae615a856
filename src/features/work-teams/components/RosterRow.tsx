import type { FormikProps } from 'formik';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, IconButton, TextBox } from '../../../shared/ui';
import type { TeamFormValues } from '../domain/workTeamForm';
import type { RosterEntry } from '../domain/workTeams';

interface RosterRowProps extends Pick<FormikProps<TeamFormValues>, 'setFieldValue' | 'setValues'> {
  index: number;
  worker: RosterEntry;
  /** Puts the trade below the name instead of beside it. */
  isStacked: boolean;
  nameError?: string;
  tradeError?: string;
}

export const RosterRow = memo(function RosterRow({
  index,
  worker,
  isStacked,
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
        <View
          className={`flex-1 gap-2 ${isStacked ? 'border-l-2 border-border pl-2.5' : 'flex-row'}`}
        >
          <View className={isStacked ? '' : 'flex-[1.1]'}>
            <TextBox
              isWrapping
              label={t('workTeams.roster.name', { number })}
              placeholder={t('workTeams.roster.namePlaceholder')}
              autoCapitalize="words"
              autoCorrect={false}
              hasError={nameError !== undefined}
              value={worker.name}
              onChangeText={text => void setFieldValue(`roster.${index}.name`, text)}
            />
          </View>
          <View className={isStacked ? '' : 'flex-1'}>
            <TextBox
              isWrapping
              label={t('workTeams.roster.trade', { number })}
              placeholder={t('workTeams.roster.tradePlaceholder')}
              hasError={tradeError !== undefined}
              value={worker.trade}
              onChangeText={text => void setFieldValue(`roster.${index}.trade`, text)}
            />
          </View>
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
