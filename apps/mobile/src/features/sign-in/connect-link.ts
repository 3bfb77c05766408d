import { z } from 'zod';
import { appScheme } from '@desk/core/model/app-links';
import { serverField } from '@desk/core/model/server-address';
import { workspaceField } from '@desk/core/model/workspace';
import { signInPlace } from './places';

/** Which desk to sign in to. */
export const destinationSchema = z.object({ server: serverField, workspace: workspaceField });
export type Destination = z.infer<typeof destinationSchema>;

const start = `${appScheme}://${signInPlace.path}?`;

/** What the QR code in Settings holds. A phone's own camera opens the app with it too. */
export function connectLink(destination: Destination): string {
  return start + new URLSearchParams(destination).toString();
}

export function destinationIn(link: string): Destination | undefined {
  if (!link.startsWith(start)) return undefined;
  const query = new URLSearchParams(link.slice(start.length));
  return destinationSchema.safeParse({ server: query.get('server'), workspace: query.get('workspace') }).data;
}
