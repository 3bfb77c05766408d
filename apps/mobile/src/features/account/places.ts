import { linkPaths } from '@desk/core/model/account';
import type { Place } from '../../navigation/place';

export type LinkParams = { token?: string };

export const invitationPlace: Place<LinkParams> = { name: 'Invitation', path: linkPaths.invitation };
export const resetPlace: Place<LinkParams> = { name: 'ResetPassword', path: linkPaths.reset };
export const forgotPlace: Place = { name: 'ForgotPassword', path: 'forgot-password' };
export const namePlace: Place = { name: 'ChangeName', path: 'settings/name' };
export const passwordPlace: Place = { name: 'ChangePassword', path: 'settings/password' };
