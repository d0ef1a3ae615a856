import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { Session } from '../../src/shared/domain/models';
import type { TestUser } from '../fake-server/FakeServer';
import type { HttpRequest, HttpResponse, HttpServer } from '../fake-server/http';
import { FakeClock } from '../fake-services/FakeClock';
import { NetworkError } from '../fake-services/FakeNetwork';
import { sendHttpRequest } from './sendHttpRequest';

/** The production server on a database of its own. server/dev/temporaryServer.ts runs it. */
export class TemporaryServer implements HttpServer {
  readonly clock = new FakeClock({ getTimeMs: Date.now });
  /** Null while the server is down. Each start takes a free port. */
  url: string | null = null;

  private readonly hostProcess = fork('dev/temporaryServer.ts', {
    cwd: join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  private readonly hostExit = once(this.hostProcess, 'exit');
  private lastCommand: Promise<unknown> = Promise.resolve();

  async start(): Promise<void> {
    await this.runCommand('prepareDatabase');
    await this.restart();
  }

  async restart(): Promise<void> {
    this.url = null;
    this.url = await this.runCommand<string>('restartApi');
  }

  /** Also drops the database. */
  async stop(): Promise<void> {
    this.url = null;
    if (this.hostProcess.connected) this.hostProcess.disconnect();
    await this.hostExit;
  }

  /** Returns how many of the server's database connections were open. */
  terminateConnections(): Promise<number> {
    return this.runCommand('terminateConnections');
  }

  /** Creates a project whose members are `<role>1@<projectCode>.example.com` and so on. */
  loadRecords(projectCode: string, recordCount: number): Promise<void> {
    return this.runCommand('loadRecords', projectCode, recordCount);
  }

  async signIn(email: string, { canCreateProjects = false } = {}): Promise<TestUser> {
    const { token, user } = await this.runCommand<Session>('signIn', email, canCreateProjects);
    return { ...user, token };
  }

  async handleRequest(request: HttpRequest): Promise<HttpResponse> {
    if (this.url === null) throw new NetworkError('the server is down');
    return sendHttpRequest(this.url, request).catch((cause: unknown) => {
      throw new NetworkError('the connection failed', { cause });
    });
  }

  /** Commands run one at a time, so the next message is always the current command's reply. */
  private runCommand<Result>(name: string, ...values: unknown[]): Promise<Result> {
    const command = this.lastCommand.then(async () => {
      this.hostProcess.send({ name, values });
      const [{ result, error }] = await Promise.race([
        once(this.hostProcess, 'message'),
        this.hostExit.then(([exitCode]) => [{ error: `the host exited with code ${exitCode}` }]),
      ]);
      if (error) throw new Error(`command ${name} failed: ${error}`);
      return result as Result;
    });
    this.lastCommand = command;
    return command;
  }
}
