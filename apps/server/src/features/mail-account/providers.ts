import type { MailProvider, MailServer } from '@desk/core/model/mailbox';

export interface Provider {
  name: string;
  authorizationUrl: string;
  tokenUrl: string;
  parameters: Record<string, string>;
  imap: Omit<MailServer, 'username'>;
  smtp: Omit<MailServer, 'username'>;
}

export function providerOf({ provider, tenant }: { provider: MailProvider; tenant: string }): Provider {
  if (provider === 'google') {
    return {
      name: 'Google',
      authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      // Google gives a refresh token only when it has just shown the consent screen.
      parameters: { scope: 'https://mail.google.com/', access_type: 'offline', prompt: 'consent' },
      imap: { host: 'imap.gmail.com', port: 993, security: 'tls' },
      smtp: { host: 'smtp.gmail.com', port: 465, security: 'tls' },
    };
  }
  const base = `https://login.microsoftonline.com/${tenant || 'organizations'}/oauth2/v2.0`;
  return {
    name: 'Microsoft',
    authorizationUrl: `${base}/authorize`,
    tokenUrl: `${base}/token`,
    parameters: {
      scope:
        'offline_access https://outlook.office.com/IMAP.AccessAsUser.All https://outlook.office.com/SMTP.Send',
      prompt: 'select_account',
    },
    imap: { host: 'outlook.office365.com', port: 993, security: 'tls' },
    smtp: { host: 'smtp.office365.com', port: 587, security: 'starttls' },
  };
}
