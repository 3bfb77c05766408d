import { liveLimits, socketPath, type Hello, type Update } from '@desk/core/model/live';

export interface LiveWorld {
  server: string;
  accessToken(): Promise<string>;
  poll(after: number | undefined): Promise<Update>;
  apply(changes: Update['changes']): void;
  openSocket(url: string): WebSocket;
}

// Behind a proxy that passes no WebSockets, one is tried again after this many polls.
const pollsBetweenSockets = 6;

/** Hears what changes on the server: over a socket while there is one, and by asking while there is not. */
export class LiveChannel {
  /** How long the server would like lists to wait between reloads. */
  paceMs = 0;
  private cursor: number | undefined;
  private stopped = false;
  private hurried = false;
  private pollsUntilSocket = 0;
  private interrupt: () => void = () => undefined;

  constructor(private readonly world: LiveWorld) {}

  async run(): Promise<void> {
    while (!this.stopped) {
      // Asking first renews an expired token, and is how a removed member learns of it.
      this.hurried = false;
      const token = await this.poll();
      const listened = token && this.pollsUntilSocket-- <= 0 && (await this.listen(token));
      // The random part keeps a whole team from returning to a restarted server at one instant.
      await this.pause(listened || this.hurried ? Math.random() * 500 : liveLimits.pollMs);
    }
  }

  /** After a sleep or a change of network, a socket may look open and be dead. */
  reconnect(): void {
    this.hurried = true;
    this.pollsUntilSocket = 0;
    this.interrupt();
  }

  stop(): void {
    this.stopped = true;
    this.interrupt();
  }

  /** Resolves to the token that the server has just accepted. */
  private async poll(): Promise<string | undefined> {
    try {
      this.hear(await this.world.poll(this.cursor));
      return this.stopped ? undefined : await this.world.accessToken();
    } catch {
      return undefined;
    }
  }

  /** Resolves when the socket is gone, to whether it ever worked. */
  private listen(accessToken: string): Promise<boolean> {
    return new Promise((resolve) => {
      const socket = this.world.openSocket(this.world.server.replace(/^http/, 'ws') + socketPath);
      let worked = false;
      let silence = setTimeout(end, liveLimits.pollMs);
      const hello: Hello = { accessToken, after: this.cursor };
      this.pollsUntilSocket = pollsBetweenSockets;
      this.interrupt = end;
      socket.onopen = () => socket.send(JSON.stringify(hello));
      socket.onclose = socket.onerror = end;
      socket.onmessage = ({ data }) => {
        worked = true;
        this.pollsUntilSocket = 0;
        clearTimeout(silence);
        silence = setTimeout(end, liveLimits.heartbeatMs * 1.5);
        this.hear(JSON.parse(String(data)) as Update);
      };
      function end(): void {
        clearTimeout(silence);
        socket.onopen = socket.onmessage = socket.onclose = socket.onerror = () => undefined;
        socket.close();
        resolve(worked);
      }
    });
  }

  private hear({ cursor, changes, paceMs = this.paceMs }: Update): void {
    this.paceMs = paceMs;
    this.cursor = cursor;
    if (!this.stopped) this.world.apply(changes);
  }

  private pause(milliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.stopped ? 0 : milliseconds);
      this.interrupt = () => resolve(clearTimeout(timer));
    });
  }
}
