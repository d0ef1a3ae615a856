import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  getFieldError,
  ProgressTrack,
  Section,
  Text,
  useSheet,
} from '../../../../shared/ui';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { findNextSignerIndex } from '../../domain/signatures';
import { AddToRosterButton } from './AddToRosterButton';
import { AttendeeNameField } from './AttendeeNameField';
import { AttendeeRow } from './AttendeeRow';
import { SigningSheet } from './SigningSheet';
import { useAttendees } from './useAttendees';

export function AttendeesSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { extra } = form.values;
  const { attendees, team, unlistedNames, getTrade, addAttendees, removeAttendee, saveSignature } =
    useAttendees(form);
  const [signerIndex, setSignerIndex] = useState<number | null>(null);
  const [removedName, setRemovedName] = useState('');
  const { open: openRemovalSheet, ...removalSheet } = useSheet();

  const startSigning = useCallback((index: number) => {
    Keyboard.dismiss();
    setSignerIndex(index);
  }, []);

  const requestRemoval = useCallback(
    (name: string, hasSigned: boolean) => {
      setRemovedName(name);
      if (hasSigned) openRemovalSheet();
      else removeAttendee(name);
    },
    [openRemovalSheet, removeAttendee],
  );

  const totalCount = attendees.length;
  const signedCount = extra.signatures.length;
  const firstSignerIndex = findNextSignerIndex(attendees, 0);
  const progressText = t('briefing.attendees.progress', { signedCount, totalCount });

  return (
    <Section title={totalCount === 0 ? t('records.sections.attendees') : progressText}>
      {totalCount === 0 ? (
        <Text variant="secondary" className="-mt-1.5">
          {t('briefing.attendees.emptyHint')}
        </Text>
      ) : (
        <ProgressTrack tone="green" label={progressText} fraction={signedCount / totalCount} />
      )}
      {unlistedNames.length > 0 && (
        <Button
          variant="secondary"
          icon={UsersRound}
          label={t('briefing.attendees.addRoster', {
            workerCount: unlistedNames.length,
            team: extra.teamName,
          })}
          onPress={() => addAttendees(unlistedNames)}
        />
      )}
      {/* Above the list, so that each added row does not push it under the keyboard. */}
      <AttendeeNameField
        {...bindField(form, 'extra.pendingAttendee')}
        listedNames={extra.attendees}
        listError={getFieldError(form.errors, 'extra.attendees')}
        onAdd={name => addAttendees([name])}
      />
      {firstSignerIndex !== null && (
        <Button
          variant="secondary"
          icon={Signature}
          label={t('briefing.attendees.collect')}
          onPress={() => startSigning(firstSignerIndex)}
        />
      )}
      {totalCount > 0 && (
        <View>
          {attendees.map((attendee, index) => (
            <AttendeeRow
              key={attendee.name}
              {...attendee}
              index={index}
              isLast={index === totalCount - 1}
              trade={attendee.signature?.trade || getTrade(attendee.name)}
              onSign={startSigning}
              onRemove={requestRemoval}
            />
          ))}
        </View>
      )}
      {team && <AddToRosterButton team={team} attendeeNames={extra.attendees} />}
      {signerIndex !== null && (
        <SigningSheet
          attendees={attendees}
          initialIndex={signerIndex}
          teamName={extra.teamName}
          getTrade={getTrade}
          onSign={saveSignature}
          onFinish={() => setSignerIndex(null)}
        />
      )}
      <ConfirmSheet
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        isDestructive
        icon={Trash2}
        title={t('briefing.attendees.removeTitle', { name: removedName })}
        message={t('briefing.attendees.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => removeAttendee(removedName)}
      />
    </Section>
  );
}
