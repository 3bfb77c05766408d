/** A screen's parameters. They are text, because they are also its URL. */
export type Params = Record<string, string | undefined>;

/** Somewhere the app can go. Features link to each other through places, not components. */
export interface Place<Own extends Params = Params> {
  name: string;
  /** Such as `tickets/:id`. Other parameters go into the query string. */
  path: string;
  /** A section is a root of the app, reached from the tab bar or the sidebar. Other places stack on top. */
  isSection?: boolean;
  /** Never set; it carries the type. */
  params?: Own;
}

export interface ScreenProps<Own extends Params = Params> {
  params: Own;
  /** Changes the URL in place, as a filter does. */
  setParams: (changes: Partial<Own>) => void;
}
