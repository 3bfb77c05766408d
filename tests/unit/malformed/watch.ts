import { Socket } from 'node:net';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { onTestFinished, vi } from 'vitest';
import type { TestDesk } from '../../../apps/server/src/testing/test-desk';

const errorLevel = 50;
const hangMs = 60_000;

/** Sends requests, and notes each kind of fault once, with the first input that showed it. */
export class Watch {
  private readonly found = new Map<string, string>();

  constructor(private readonly test: TestDesk) {}

  get faults(): string[] {
    return [...this.found].map(([fault, input]) => `${fault} for ${input}`);
  }

  async send(name: string, request: InjectOptions): Promise<LightMyRequestResponse> {
    const { url, body, headers: { authorization, ...headers } = {} } = request;
    const shown = Buffer.isBuffer(body) ? body.toString('latin1') : body;
    const input = JSON.stringify({ url, headers, body: shown })
      .replace(/(.{1,4}?)\1{20,}/g, '$1…')
      .slice(0, 900);
    let timer: NodeJS.Timeout | undefined;
    const hang = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Error(`${name} hangs for ${input}`)), hangMs);
    });
    const answer = await Promise.race([this.test.http.inject(request), hang]).finally(() =>
      clearTimeout(timer),
    );
    if (!this.readLog(name, input) && answer.statusCode === 500) this.found.set(`${name}: 500`, input);
    return answer;
  }

  /** Returns whether an error was logged since the last look. */
  readLog(name: string, input: string): boolean {
    const lines = this.test.logLines
      .splice(0)
      .map((line) => JSON.parse(line) as { level: number; msg: string; err?: { stack?: string } });
    const errors = lines.filter(({ level }) => level >= errorLevel);
    for (const { msg, err } of errors) {
      const fault = `${name}: ${err?.stack?.split('\n')[0]?.slice(0, 100) ?? msg}`;
      if (!this.found.has(fault)) this.found.set(fault, input);
    }
    return errors.length > 0;
  }
}

/** Some endpoints connect to the address that they are given. Only the test's database may be reached. */
export function keepOffTheNetwork(): void {
  const databasePort = Number(URL.parse(process.env.TEST_DATABASE_URL ?? '')?.port || 5432);
  const { connect } = Socket.prototype;
  const spy = vi.spyOn(Socket.prototype, 'connect').mockImplementation(function (this: Socket, ...args) {
    // node-postgres alone names its port or socket first.
    const isDatabase = args[0] === databasePort || String(args[0]).includes('.s.PGSQL');
    return isDatabase ? connect.apply(this, args) : this.destroy(new Error('No network'));
  });
  onTestFinished(() => spy.mockRestore());
}
