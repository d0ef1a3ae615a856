import type { WorkItem } from '../../src/shared/domain/models';
import type { LocalDatabase } from '../../src/shared/infrastructure/database/LocalDatabase';
import type { OutboxItem } from '../../src/shared/infrastructure/database/schema';
import { openWorkspace, type Workspace } from '../../src/shared/infrastructure/openWorkspace';
import {
  listOutboxItems,
  type OutboxRequest,
} from '../../src/shared/infrastructure/outbox/outboxStore';
import type { ContractUser } from '../contract/support/createContractProject';
import type { FakePhone } from '../fake-services/createPhone';
import type { History } from './History';
import type { SeededRandom } from './SeededRandom';
import type { UnreliableNetwork } from './UnreliableNetwork';

/** A reader writes nothing, and the administrators keep changing their role. */
export type SimulatedRole = 'admin' | 'contractor' | 'supervisor' | 'reader';

export interface SimulatedPhone {
  role: SimulatedRole;
  user: ContractUser;
  services: FakePhone;
  /** Replaced at each restart. */
  workspace: Workspace;
  network: UnreliableNetwork;
  random: SeededRandom;
  history: History;
  workItem: WorkItem;
  readerId: string;
}

export function listRefusedItems({ database }: Workspace): OutboxItem[] {
  return listOutboxItems(database, { states: ['failed', 'conflict', 'kept'] });
}

/** Records each refusal in `history` at the moment at which a screen would show it. */
export async function launchWorkspace(services: FakePhone, history: History): Promise<Workspace> {
  const { token, user } = services.getSession();
  const notifyDataChanged = (): void =>
    listRefusedItems(workspace).forEach(item => history.recordRefusal(item));
  const workspace = await openWorkspace(services, {
    userId: user.id,
    email: user.email,
    token,
    notifyDataChanged,
  });
  workspace.syncEngine.start(services.deviceEvents);
  return workspace;
}

export function enqueueTrackedWrite(
  { workspace, history }: SimulatedPhone,
  createRequest: (token: string) => OutboxRequest,
  writeInTransaction?: (transaction: LocalDatabase) => void,
): void {
  const token = `write${history.allocateNumber()}`;
  const request = createRequest(token);
  const itemId = workspace.enqueueWrite(request, writeInTransaction);
  history.writeByItemId.set(itemId, { ...request, token, refusedItem: null });
}
