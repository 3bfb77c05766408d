import { everyPage, portalSettingsSchema, type PortalSettings } from '@desk/core/model/portal';
import type { Setting } from '../../desk/settings';

export const portalSettings: Setting<PortalSettings> = {
  name: 'portal',
  schema: portalSettingsSchema,
  initial: everyPage(false),
};
