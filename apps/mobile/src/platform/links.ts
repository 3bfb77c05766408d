import { createURL } from 'expo-linking';

/** What comes before a screen's path in a link that opens this app. */
export const linkPrefixes: string[] = [createURL('/')];
