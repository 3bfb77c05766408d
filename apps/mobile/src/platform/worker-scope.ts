export const serverRoutes: string[] = ['/api', '/auth', '/health', '/help', '/metrics'];

/** Addresses that the server answers itself. Every other one is a screen of the app. */
export const serverPaths: RegExp = new RegExp(`^(${serverRoutes.join('|')}|/assets)([/?]|$)`);

/** What a page sends to the service worker to come under its control. */
export const claimRequest = 'claim this page';
