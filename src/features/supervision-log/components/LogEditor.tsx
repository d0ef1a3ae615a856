import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { describeError } from '../../../shared/i18n/describeError';
import {
  ActionBar,
  Banner,
  bindTextField,
  Button,
  ConfirmSheet,
  FormScrollView,
  IconButton,
  NumberField,
  Screen,
  ScreenHeader,
  SyncBanner,
  TextField,
  UnsavedChangesGuard,
  useAutosaveText,
  useSheet,
} from '../../../shared/ui';
import { formatLogDay } from '../domain/logDates';
import type { LogDay } from '../domain/logEvents';
import { LOG_TEXT_KEYS } from '../domain/logForm';
import { useLogEditor } from '../hooks/useLogEditor';
import type { OwnEntryState } from '../infrastructure/ownEntry';
import { DayDecisions, DayRecords } from './DayEvents';
import { WeatherField } from './WeatherField';

export function LogEditor({ day, state }: { day: LogDay; state: OwnEntryState }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { form, autosave, isMerged, discardDraft } = useLogEditor(day, state);
  const autosaveText = useAutosaveText(autosave);
  const discardSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader variant="editor" title={formatLogDay(day.date)} subtitle={autosaveText}>
        {(form.dirty || state.draftValues) && (
          <IconButton
            icon={Trash2}
            iconSize={20}
            color="muted-foreground"
            label={t('log.editor.discard')}
            onPress={discardSheet.open}
          />
        )}
      </ScreenHeader>
      <SyncBanner />
      <FormScrollView form={form}>
        {autosave.saveError && (
          <Banner icon={TriangleAlert} tone="red" message={describeError(autosave.saveError)} />
        )}
        {isMerged && (
          <Banner
            icon={Merge}
            tone="amber"
            title={t('log.merge.title')}
            message={t('log.merge.message')}
          />
        )}
        <WeatherField
          value={form.values.weather}
          onChange={weather => void form.setFieldValue('weather', weather)}
        />
        <NumberField
          isSigned
          unit="°C"
          label={t('log.fields.temperature')}
          {...bindTextField(form, 'temperatureC')}
        />
        {LOG_TEXT_KEYS.map(key => (
          <TextField
            key={key}
            multiline
            label={t(`log.fields.${key}`)}
            placeholder={t(`log.placeholders.${key}`)}
            {...bindTextField(form, key)}
          />
        ))}
        <DayRecords day={day} />
        <DayDecisions day={day} authorId={userId} />
      </FormScrollView>
      <ActionBar>
        <Button
          icon={Check}
          label={t('log.editor.save')}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </ActionBar>
      <ConfirmSheet
        isVisible={discardSheet.isVisible}
        onClose={discardSheet.close}
        isDestructive
        icon={Trash2}
        title={t('common.unsavedChanges.title')}
        message={t('log.editor.discardMessage')}
        confirmLabel={t('common.unsavedChanges.discard')}
        cancelLabel={t('common.unsavedChanges.keepEditing')}
        onConfirm={discardDraft}
      />
      <UnsavedChangesGuard
        form={{ dirty: autosave.saveError !== null, isSubmitting: form.isSubmitting }}
      />
    </Screen>
  );
}
