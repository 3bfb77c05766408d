export { allowedAddress, networkRefusals } from './allowed-address';
export { checkUrl } from './check-url';
export { guardedFetch } from './guarded-fetch';
