import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RecordType, WorkItem } from '../domain/models';
import type { DraftKind } from '../infrastructure/database/draftStore';

/** A screen whose parameters include `projectId` can call `useCurrentProject`. */
interface ProjectParams {
  projectId: string;
}

/** What a new record starts with. */
export interface RecordPreset {
  workItemId?: string;
  stakeFrom?: string;
  stakeTo?: string;
  workProcess?: string;
  teamName?: string;
  attendees?: string[];
  /** The patrol or standby from which an instruction is raised. */
  sourceRecordId?: string;
  /** The record that "Copy to new draft" starts from. */
  copiedRecordId?: string;
}

export type ProjectTabParams = {
  Home: undefined;
  Todo: undefined;
  Route: undefined;
  Drawings: undefined;
  ProfileTab: undefined;
};

export type SignInStackParams = {
  SignIn: undefined;
  CodeEntry: { email: string };
};

export type MainStackParams = {
  ProjectList: undefined;
  ProjectCreation: undefined;
  ProjectSettings: ProjectParams;
  ProjectTabs: ProjectParams & Partial<NavigatorScreenParams<ProjectTabParams>>;

  Profile: undefined;
  ProfileEditor: undefined;
  Passkeys: undefined;
  Reauthentication: undefined;
  OutboxItem: { itemId: string };
  BlockedDraft: { kind: DraftKind; draftId: string };
  RetainedCopies: undefined;
  RetainedCopy: { copyId: string };

  Members: ProjectParams;
  MemberInvitation: ProjectParams & { refusedMemberId?: string };
  WorkItems: ProjectParams;
  WorkItemEditor: ProjectParams &
    ({ workItemId: string } | { parentId: string | null; level: WorkItem['level'] });
  WorkItemImport: ProjectParams;
  WorkItem: ProjectParams & { workItemId: string };
  WorkProcesses: ProjectParams;
  WorkProcess: ProjectParams & { workProcessId: string };
  WorkProcessEditor: ProjectParams & { workProcessId?: string; starterKey?: string };
  StarterProcesses: ProjectParams;
  WorkTeams: ProjectParams;
  WorkTeam: ProjectParams & { workTeamId: string };
  WorkTeamEditor: ProjectParams & { workTeamId?: string };
  TeamReadiness: ProjectParams;

  ModuleList: ProjectParams & { type: RecordType; workItemId?: string };
  RecordEditor: ProjectParams &
    ({ recordId: string } | { type: RecordType; preset?: RecordPreset });
  RecordDetail: ProjectParams & { recordId: string };
  InstructionReply: ProjectParams & { recordId: string };
  ApprovalQueue: ProjectParams;
  SummaryRecords: ProjectParams & { figure: 'approved' | 'overdue' | 'passedFirstTime' };
  Search: ProjectParams;

  SupervisionLog: ProjectParams & { date?: string };
  LogEditor: ProjectParams & { date: string };

  DrawingUpload: ProjectParams & {
    supersededDrawingId?: string;
    refusedDrawingId?: string;
    folder?: string;
  };
  DrawingViewer: ProjectParams & { drawingId: string };

  QcDocuments: ProjectParams;
  QcDocument: ProjectParams &
    ({ workItemId: string } | { recordId: string } | { logMonth: string });
};

export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;
export type SignInScreenProps<Name extends keyof SignInStackParams> = NativeStackScreenProps<
  SignInStackParams,
  Name
>;
