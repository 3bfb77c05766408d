import type { Place } from '../../navigation/place';

export const secondStepPlace: Place = { name: 'SecondStep', path: 'settings/second-step' };
export const devicesPlace: Place = { name: 'Devices', path: 'settings/devices' };
export const connectPlace: Place = { name: 'ConnectPhone', path: 'settings/connect' };
