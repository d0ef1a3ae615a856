import { useCallback } from 'react';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { MAX_LIST_LENGTH } from '../../../../shared/domain/limits';
import type { WorkTeam } from '../../../../shared/domain/models';
import { getNameKey } from '../../../../shared/domain/names';
import { UserFacingError } from '../../../../shared/i18n/describeError';
import { useToast } from '../../../../shared/ui';
import { findWorkTeamByName } from '../../../work-teams';
import type { EditorForm } from '../../components/editor/EditorForm';
import { getListFullMessage } from '../../domain/recordSchemas';
import {
  type Attendee,
  hashBriefingText,
  listAttendees,
  type Signature,
} from '../../domain/signatures';

interface AttendeeList {
  attendees: Attendee[];
  /** Null when the briefing names no listed team. */
  team: WorkTeam | null;
  /** The names on the team's roster that are not attendees yet. */
  unlistedNames: string[];
  getTrade: (name: string) => string;
  addAttendees: (names: string[]) => void;
  removeAttendee: (name: string) => void;
  /** Replaces any earlier signature of that attendee. */
  saveSignature: (name: string, path: string) => void;
}

export function useAttendees({ values, setFieldValue }: EditorForm): AttendeeList {
  const { serverClock } = useWorkspace();
  const toast = useToast();
  const { projectId, extra } = values;
  const { data: team = null } = useLocalQuery(
    ['briefingTeam', projectId, extra.teamName],
    database => findWorkTeamByName(database, projectId, extra.teamName),
  );
  const workersByKey = new Map(team?.roster.map(worker => [getNameKey(worker.name), worker]));
  const attendeeKeys = new Set(extra.attendees.map(getNameKey));
  const getTrade = (name: string): string => workersByKey.get(getNameKey(name))?.trade ?? '';

  const addAttendees = (names: string[]): void => {
    const attendees = [...extra.attendees, ...names];
    setFieldValue('extra.attendees', attendees.slice(0, MAX_LIST_LENGTH));
    if (attendees.length > MAX_LIST_LENGTH) {
      toast.showError(new UserFacingError(getListFullMessage()));
    }
  };

  const removeAttendee = useCallback(
    (name: string) => {
      setFieldValue('extra.attendees', (names: string[]) => names.filter(other => other !== name));
      setFieldValue('extra.signatures', (signatures: Signature[]) =>
        signatures.filter(({ attendee }) => attendee !== name),
      );
    },
    [setFieldValue],
  );

  const saveSignature = (name: string, path: string): void => {
    const signature: Signature = {
      attendee: name,
      trade: getTrade(name),
      path,
      signedAt: serverClock.getTimestamp(),
      textHash: hashBriefingText(values),
    };
    const otherSignatures = extra.signatures.filter(({ attendee }) => attendee !== name);
    setFieldValue('extra.signatures', [...otherSignatures, signature]);
  };

  return {
    attendees: listAttendees(values),
    team,
    unlistedNames: [...workersByKey]
      .filter(([key]) => !attendeeKeys.has(key))
      .map(([, worker]) => worker.name),
    getTrade,
    addAttendees,
    removeAttendee,
    saveSignature,
  };
}
