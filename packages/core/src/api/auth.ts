import { z } from 'zod';
import { emailField, idParams, requiredLine, requiredText } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import {
  admissionSchema,
  deviceSchema,
  grantSchema,
  passwordField,
  sessionLimits,
  viewerSchema,
} from '../model/session';
import { workspaceField } from '../model/workspace';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const clientField = z.enum(['phone', 'web']).default('phone');

export const deviceField = requiredLine('Device', sessionLimits.device)
  .optional()
  .describe('What to call it in the list of devices. A browser is named from its User-Agent');

export const passwordSignInSchema = z.object({
  workspace: workspaceField,
  email: emailField,
  password: passwordField,
  client: clientField,
  device: deviceField,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

// A web client sends no token here: its cookie carries it.
const refreshBody = z
  .object({ refreshToken: requiredText('Refresh token', sessionLimits.token).optional() })
  .nullish();

export const authEndpoints = {
  signInWithPassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Sign in with email and password',
    access: 'public',
    body: passwordSignInSchema,
    response: admissionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshBody,
    response: grantSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshBody,
    response: done,
  },
  getViewer: {
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in member and their workspace',
    access: gates.anyMember,
    response: viewerSchema,
  },
  listDevices: {
    method: 'GET',
    path: '/api/me/devices',
    summary: 'Where the member is signed in, newest first',
    access: gates.anyMember,
    query: pageQuery,
    response: pageOf(deviceSchema),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/api/me/devices/:id',
    summary: "Sign one of the member's devices out",
    access: gates.anyMember,
    params: idParams,
    response: done,
  },
  signOutOtherDevices: {
    method: 'DELETE',
    path: '/api/me/devices',
    summary: 'Sign out everywhere but here',
    access: gates.anyMember,
    response: done,
  },
} satisfies Endpoints;
