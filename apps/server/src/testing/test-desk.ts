import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { systemActor } from '@desk/core/model/actor';
import { createAppHttp, createWorker, openApp } from '../app';
import { readConfig, type Environment } from '../config/config';
import { createLog } from '../config/log';
import type { Desk, Write } from '../desk/desk';
import { testDatabaseUrl } from './test-database';

export const workspaceId = 'acme';

/** The real server on a real database, with a clock that only the test moves. It is removed after the test. */
export interface TestDesk {
  desk: Desk;
  http: FastifyInstance;
  /** The settings that make another process open the same desk. */
  environment: Environment;
  logLines: string[];
  advance(milliseconds: number): void;
  setTime(instant: string): void;
  /** Runs the chores and every job that is due. */
  runJobs(): Promise<void>;
  write<Result>(work: (write: Write) => Promise<Result>): Promise<Result>;
  /** Opens a loopback port and returns its address, for what `http.inject` cannot do. */
  listen(): Promise<string>;
  restart(): Promise<void>;
}

export async function emptyDesk(settings: Environment = {}): Promise<TestDesk> {
  const folder = mkdtempSync(join(tmpdir(), 'desk-test-'));
  const environment = {
    DESK_DATA: folder,
    DESK_DATABASE_URL: await testDatabaseUrl(),
    // Rate limits follow the real clock, on which a test does a day's work in seconds.
    DESK_REQUESTS_PER_MINUTE: '1000000',
    ...settings,
  };
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => void logLines.push(line) });
  let time = Date.parse('2027-01-06T10:00:00Z');

  async function open(): Promise<Pick<TestDesk, 'desk' | 'http'>> {
    const desk = await openApp({ config: readConfig(environment), log, clock: () => time });
    return { desk, http: await createAppHttp(desk) };
  }
  async function close(): Promise<void> {
    await test.http.close();
    await test.desk.database.close();
  }

  const test: TestDesk = {
    ...(await open()),
    environment,
    logLines,
    advance: (milliseconds) => void (time += milliseconds),
    setTime: (instant) => void (time = Date.parse(instant)),
    runJobs: () => createWorker(test.desk).catchUp(),
    write: (work) => test.desk.write({ workspaceId, actor: systemActor() }, work),
    listen: () => test.http.listen({ host: '127.0.0.1', port: 0 }),
    async restart() {
      await close();
      Object.assign(test, await open());
    },
  };
  onTestFinished(async () => {
    await close();
    rmSync(folder, { recursive: true });
  });
  return test;
}
