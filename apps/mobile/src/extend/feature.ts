import type { ComponentType } from 'react';
import type { Gate } from '@desk/core/rules/permissions';
import type { Params, Place, ScreenProps } from '../navigation/place';
import type { Glyph } from '../ui/icon';
import type { Slots } from './slots';

/** What a feature adds to the app. `shell/features.ts` lists the features, in the order of the navigation. */
export interface AppFeature {
  sections?: Section[];
  screens?: ScreenEntry[];
  adminSections?: AdminSection[];
  /** Parts shown inside other features' screens. */
  fills?: { [Name in keyof Slots]?: ComponentType<Slots[Name]> };
}

export interface ScreenEntry<Own extends Params = Params> {
  place: Place<Own>;
  /** For the browser's tab. */
  title: string;
  Component: ComponentType<ScreenProps<Own>>;
  /** The section that stays marked while it is open, and whose list stays beside it on a desktop. */
  within?: Place;
  gate?: Gate;
  /** Who can open it; signed-in members unless it says otherwise. */
  audience?: 'guests' | 'anyone';
}

export interface ListProps<Own extends Params = Params> extends ScreenProps<Own> {
  /** The `id` of the record that is open beside the list. */
  selectedId?: string;
}

export interface Section<Own extends Params = Params> extends Omit<
  ScreenEntry<Own>,
  'within' | 'audience' | 'Component'
> {
  icon: Glyph;
  Component: ComponentType<ListProps<Own>>;
  /** In a phone's tab bar. The other sections are listed under More. */
  tab?: boolean;
  /** Makes it a list with the open record beside it on a desktop. This text fills that room until one is. */
  beside?: string;
  useBadge?: () => number;
}

/** A page of the administration. `Component` is made with `lazy`, and renders a `Body`. */
export interface AdminSection {
  /** Its URL is /admin/ID. */
  id: string;
  title: string;
  detail: string;
  icon: Glyph;
  gate?: Gate;
  Component: ComponentType;
}

// These two check a screen against its place's parameters, so that unlike screens can share a list.

export function screen<Own extends Params>(entry: ScreenEntry<Own>): ScreenEntry {
  return entry as unknown as ScreenEntry;
}

export function section<Own extends Params>(entry: Section<Own>): Section {
  return entry as unknown as Section;
}
