/** The phone app's scheme. It must equal `scheme` in app.json. */
export const appScheme = 'org.ticketdesk.app';

/** The only places that the server sends a browser back to from a provider. */
export const returnPaths = { signIn: 'sign-in/provider', test: 'admin/sign-in' };
