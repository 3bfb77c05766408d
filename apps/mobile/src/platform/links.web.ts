export const linkPrefixes: string[] = [];
