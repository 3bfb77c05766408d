import type { Desk } from '../desk/desk';
import { Audience } from './audience';

export interface Audiences {
  of(workspaceId: string): Audience;
  stop(this: void): Promise<void>;
}

// This process's writes are heard at once; those of a command or a second server, within this time.
const otherProcessesMs = 250;

export function gatherAudiences(desk: Desk): Audiences {
  const audiences = new Map<string, Audience>();
  const stopListening = desk.onCommit(({ workspaceId, changes }) => {
    if (changes.length > 0) audiences.get(workspaceId)?.catchUp();
  });
  const timer = setInterval(() => audiences.forEach((audience) => audience.catchUp()), otherProcessesMs);
  timer.unref();
  return {
    of(workspaceId) {
      const audience = audiences.get(workspaceId) ?? new Audience(desk, workspaceId);
      audiences.set(workspaceId, audience);
      return audience;
    },
    async stop() {
      stopListening();
      clearInterval(timer);
      await Promise.all([...audiences.values()].map((audience) => audience.idle()));
    },
  };
}
