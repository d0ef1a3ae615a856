import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../../shared/domain/limits';
import { isSameName } from '../../../../shared/domain/names';
import { InputKey, TextField } from '../../../../shared/ui';
import type { FieldBinding } from '../../components/editor/EditorForm';

interface AttendeeNameFieldProps extends FieldBinding {
  listedNames: string[];
  listError?: string;
  onAdd: (name: string) => void;
}

/** Adds the typed name on the return key, on the plus key, and when the field loses focus. */
export function AttendeeNameField({
  path,
  value: text,
  error,
  setFieldValue,
  listedNames,
  listError,
  onAdd,
}: AttendeeNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const [duplicateName, setDuplicateName] = useState<string | null>(null);
  const name = text.trim();
  const setText = (nextText: string): unknown => setFieldValue(path, nextText);

  const addName = (): void => {
    if (name === '') return;
    // A signature belongs to its attendee by name, so names are unique.
    if (listedNames.some(listedName => isSameName(listedName, name))) {
      setDuplicateName(name);
      return;
    }
    onAdd(name);
    setText('');
  };

  return (
    <TextField
      isLabelHidden
      icon={UserPlus}
      label={t('briefing.attendees.name')}
      placeholder={t('briefing.attendees.namePlaceholder')}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="next"
      submitBehavior="submit"
      value={text}
      error={
        name === duplicateName ? t('briefing.attendees.duplicate', { name }) : (error ?? listError)
      }
      onChangeText={setText}
      onSubmitEditing={addName}
      onBlur={addName}
      trailing={
        name !== '' && (
          <InputKey icon={Plus} label={t('briefing.attendees.add')} onPress={addName} />
        )
      }
    />
  );
}
