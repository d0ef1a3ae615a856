import { listOutboxHeaders } from '../../src/shared/infrastructure/outbox/outboxStore';
import {
  type ContractUser,
  createContractProject,
} from '../contract/support/createContractProject';
import { createPhone } from '../fake-services/createPhone';
import type { TemporaryServer } from '../real-server/TemporaryServer';
import { addCleanup } from '../support/cleanup';
import {
  goOffline,
  goOnlineAndSync,
  resolveRefusals,
  restartPhone,
  shiftClock,
  viewPhoto,
} from './deviceOperations';
import { History } from './History';
import { draftCorrection, draftNewRecord, submitDraft, takeAction } from './recordOperations';
import {
  changeReaderRole,
  deleteProcess,
  saveLogEntry,
  saveProcess,
  uploadDrawing,
} from './resourceOperations';
import { SeededRandom } from './SeededRandom';
import { launchWorkspace, type SimulatedPhone, type SimulatedRole } from './SimulatedPhone';
import { UnreliableNetwork } from './UnreliableNetwork';

const OPERATIONS_PER_SERVER_RESTART = 350;
const OPERATIONS_PER_CONNECTION_LOSS = 60;
const MAX_FINAL_SYNC_COUNT = 5;

/** Each returns false when the phone has nothing to apply it to. */
const OPERATIONS = {
  changeReaderRole,
  deleteProcess,
  draftCorrection,
  draftNewRecord,
  goOffline,
  goOnlineAndSync,
  resolveRefusals,
  restartPhone,
  saveLogEntry,
  saveProcess,
  shiftClock,
  submitDraft,
  takeAction,
  uploadDrawing,
  viewPhoto,
};

const DEVICE_WEIGHTS = {
  goOnlineAndSync: 10,
  goOffline: 2,
  restartPhone: 2,
  shiftClock: 1,
  viewPhoto: 1,
  resolveRefusals: 4,
};

const WEIGHTS_BY_ROLE: Record<SimulatedRole, Partial<Record<keyof typeof OPERATIONS, number>>> = {
  admin: {
    ...DEVICE_WEIGHTS,
    saveProcess: 8,
    deleteProcess: 2,
    uploadDrawing: 2,
    changeReaderRole: 1,
  },
  contractor: {
    ...DEVICE_WEIGHTS,
    draftNewRecord: 8,
    draftCorrection: 8,
    submitDraft: 20,
    takeAction: 6,
  },
  supervisor: {
    ...DEVICE_WEIGHTS,
    draftNewRecord: 3,
    submitDraft: 10,
    takeAction: 16,
    saveLogEntry: 4,
  },
  reader: DEVICE_WEIGHTS,
};

async function createPhones(server: TemporaryServer, seed: string, history: History) {
  const { admin, contractor, supervisor, addMember, workItem } =
    await createContractProject(server);
  const reader = await addMember('contractor');
  const owners: [SimulatedRole, ContractUser][] = [
    ['admin', admin],
    ['admin', await addMember('admin')],
    ['contractor', contractor],
    ['contractor', contractor],
    ['contractor', await addMember('contractor')],
    ['supervisor', supervisor],
    ['supervisor', supervisor],
    ['supervisor', await addMember('supervisor')],
    ['reader', reader],
  ];
  const phones = owners.map(async ([role, user], index): Promise<SimulatedPhone> => {
    const services = createPhone(server, user);
    const phone = {
      role,
      user,
      services,
      workspace: await launchWorkspace(services, history),
      network: new UnreliableNetwork(new SeededRandom(`${seed}:network${index}`), history),
      random: new SeededRandom(`${seed}:phone${index}`),
      history,
      workItem,
      readerId: reader.id,
    };
    addCleanup(() => phone.workspace.syncEngine.stop());
    await phone.workspace.syncEngine.pull();
    services.network.interceptRequests(
      /./,
      exchange => phone.network.handleExchange(exchange),
      Infinity,
    );
    return phone;
  });
  return { admin, projectId: workItem.projectId, phones: await Promise.all(phones) };
}

/** The phones work concurrently, and the server's faults meet their requests in flight. */
async function runOperations(
  server: TemporaryServer,
  phones: SimulatedPhone[],
  operationCount: number,
): Promise<void> {
  let startedCount = 0;
  let serverStart = Promise.resolve();

  async function runOperation(phone: SimulatedPhone, operationNumber: number): Promise<void> {
    const { history, random, role } = phone;
    if (operationNumber % OPERATIONS_PER_SERVER_RESTART === 0) {
      history.countEvent('restartServer');
      serverStart = server.restart();
    } else if (operationNumber % OPERATIONS_PER_CONNECTION_LOSS === 0) {
      history.countEvent('terminateConnections');
      history.countEvent('terminatedConnection', await server.terminateConnections());
    } else {
      let name = random.pickWeightedKey(WEIGHTS_BY_ROLE[role]);
      while (!(await OPERATIONS[name](phone))) name = random.pickWeightedKey(WEIGHTS_BY_ROLE[role]);
      history.countEvent(name);
    }
  }

  await Promise.all(
    phones.map(async phone => {
      while (startedCount < operationCount) {
        startedCount += 1;
        await runOperation(phone, startedCount);
        // Without a server every sync fails at once, which would use up the operations.
        await serverStart;
      }
    }),
  );
}

/** Ends the faults, submits the remaining drafts and lets every phone finish its sync. */
async function finishSync(phones: SimulatedPhone[]): Promise<void> {
  await Promise.all(
    phones.map(async phone => {
      phone.services.network.clearFaults();
      await phone.network.waitForOpenRequests();
      while (submitDraft(phone));
      for (let syncCount = 0; syncCount < MAX_FINAL_SYNC_COUNT; syncCount += 1) {
        await goOnlineAndSync(phone);
        if (listOutboxHeaders(phone.workspace.database, { states: ['pending'] }).length === 0)
          break;
      }
    }),
  );
  await Promise.all(phones.map(goOnlineAndSync));
}

/** `seed` fixes each phone's random choices. Timing is real, so two runs interleave differently. */
export async function runSimulation(server: TemporaryServer, seed: string, operationCount: number) {
  const history = new History();
  const project = await createPhones(server, seed, history);
  await runOperations(server, project.phones, operationCount);
  await finishSync(project.phones);
  return { ...project, history };
}
