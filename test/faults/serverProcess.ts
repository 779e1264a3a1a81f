import {execFile, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {promisify} from 'node:util';
import axios from 'axios';
import {waitUntil} from './waitUntil';

const BACKEND_DIRECTORY = join(__dirname, '../../backend');

export async function runMigrations(databaseUrl: string): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/migrate.ts'], {
    cwd: BACKEND_DIRECTORY,
    env: {DATABASE_URL: databaseUrl},
  });
}

/** The production entry point in a child process. */
export class ServerProcess {
  readonly url: string;
  /** False from a kill until the new process is healthy. */
  isInService = false;
  private child: ChildProcess | undefined;

  constructor(
    readonly port: number,
    private readonly variables: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  async start(): Promise<void> {
    this.child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: BACKEND_DIRECTORY,
      env: {...this.variables, HOST: '127.0.0.1', PORT: String(this.port)},
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntil(`${this.url} is healthy`, () => this.checkHealth(), 100);
    this.isInService = true;
  }

  async kill(): Promise<void> {
    if (this.child && this.isRunning) {
      this.child.kill('SIGKILL');
      await once(this.child, 'exit');
      this.isInService = false;
    }
  }

  private checkHealth(): Promise<boolean> {
    if (!this.isRunning) {
      throw new Error(`The server at ${this.url} exited with code ${this.child?.exitCode}.`);
    }
    return axios.get(`${this.url}/health`).then(
      () => true,
      () => false,
    );
  }
}
