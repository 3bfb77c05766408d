import { requiredText } from './fields';

/** A desk's address as someone types it on a phone. */
export const serverField = requiredText('Server address', 300)
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, ''))
  .regex(/^https?:\/\/[^\s/?#@]+$/i, 'Server address must look like https://desk.example.com');
