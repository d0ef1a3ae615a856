import type { ComponentType } from 'react';

import {
  ApprovalQueueScreen,
  InstructionReplyScreen,
  RecordDetailScreen,
} from '../../features/approvals';
import { PasskeysScreen, ReauthenticationScreen } from '../../features/auth';
import { QcDocumentScreen, QcDocumentsScreen } from '../../features/documents';
import { DrawingUploadScreen, DrawingViewerScreen } from '../../features/drawings';
import { MemberInvitationScreen, MembersScreen } from '../../features/members';
import {
  BlockedDraftScreen,
  OutboxItemScreen,
  ProfileEditorScreen,
  ProfileScreen,
  RetainedCopiesScreen,
  RetainedCopyScreen,
} from '../../features/profile';
import { ProjectListScreen, SummaryRecordsScreen } from '../../features/project-home';
import { ProjectCreationScreen, ProjectSettingsScreen } from '../../features/projects';
import { ModuleListScreen, RecordEditorScreen } from '../../features/records';
import { SearchScreen } from '../../features/search';
import { WorkItemScreen } from '../../features/stake-map';
import { LogEditorScreen, SupervisionLogScreen } from '../../features/supervision-log';
import { TeamReadinessScreen, WorkTeamScreen } from '../../features/team-readiness';
import {
  WorkItemEditorScreen,
  WorkItemImportScreen,
  WorkItemsScreen,
} from '../../features/work-items';
import {
  StarterProcessesScreen,
  WorkProcessEditorScreen,
  WorkProcessScreen,
  WorkProcessesScreen,
} from '../../features/work-processes';
import { WorkTeamEditorScreen, WorkTeamsScreen } from '../../features/work-teams';
import type { MainScreenProps, MainStackParams } from '../../shared/navigation/routes';
import { ProjectTabs } from './ProjectTabs';

type MainScreens = { [Name in keyof MainStackParams]: ComponentType<MainScreenProps<Name>> };

export const MAIN_SCREENS: MainScreens = {
  ApprovalQueue: ApprovalQueueScreen,
  BlockedDraft: BlockedDraftScreen,
  DrawingUpload: DrawingUploadScreen,
  DrawingViewer: DrawingViewerScreen,
  InstructionReply: InstructionReplyScreen,
  LogEditor: LogEditorScreen,
  MemberInvitation: MemberInvitationScreen,
  Members: MembersScreen,
  ModuleList: ModuleListScreen,
  OutboxItem: OutboxItemScreen,
  Passkeys: PasskeysScreen,
  Profile: ProfileScreen,
  ProfileEditor: ProfileEditorScreen,
  ProjectCreation: ProjectCreationScreen,
  ProjectList: ProjectListScreen,
  ProjectSettings: ProjectSettingsScreen,
  ProjectTabs,
  QcDocument: QcDocumentScreen,
  QcDocuments: QcDocumentsScreen,
  Reauthentication: ReauthenticationScreen,
  RecordDetail: RecordDetailScreen,
  RecordEditor: RecordEditorScreen,
  RetainedCopies: RetainedCopiesScreen,
  RetainedCopy: RetainedCopyScreen,
  Search: SearchScreen,
  StarterProcesses: StarterProcessesScreen,
  SummaryRecords: SummaryRecordsScreen,
  SupervisionLog: SupervisionLogScreen,
  TeamReadiness: TeamReadinessScreen,
  WorkItem: WorkItemScreen,
  WorkItemEditor: WorkItemEditorScreen,
  WorkItemImport: WorkItemImportScreen,
  WorkItems: WorkItemsScreen,
  WorkProcess: WorkProcessScreen,
  WorkProcessEditor: WorkProcessEditorScreen,
  WorkProcesses: WorkProcessesScreen,
  WorkTeam: WorkTeamScreen,
  WorkTeamEditor: WorkTeamEditorScreen,
  WorkTeams: WorkTeamsScreen,
};
