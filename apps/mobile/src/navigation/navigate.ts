import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Params, Place } from './place';

export const navigation = createNavigationContainerRef<ParamListBase>();

/** The stack's first route, which holds the sections. */
export const sectionsRoute = 'Sections';

type Given<Own> = Record<string, never> extends Own ? [params?: Own] : [params: Own];

let waiting: (() => void) | undefined;

/** Goes to a place. If the app is still starting, or signed out, it goes there as soon as it can. */
export function open<Own extends Params>(place: Place<Own>, ...[params]: Given<Own>): void {
  const route = place.isSection ? sectionsRoute : place.name;
  const go = (): void =>
    navigation.dispatch(
      place.isSection
        ? StackActions.popTo(sectionsRoute, { screen: place.name, params })
        : StackActions.push(route, params),
    );
  if (navigation.isReady() && navigation.getRootState()?.routeNames.includes(route)) go();
  else waiting = () => open(place, ...([params] as Given<Own>));
}

/** Opens a place instead of the one on top: a saved form's record, or the next row of a list beside it. */
export function replace<Own extends Params>(place: Place<Own>, ...given: Given<Own>): void {
  if (!navigation.getRootState()?.index || place.isSection) open(place, ...given);
  else navigation.dispatch(StackActions.replace(place.name, given[0]));
}

let sectionBehind: Place | undefined;

/** A screen that a link or a reload opened came from nowhere, so Back leads to the section that it lies within. */
export function leadBackTo(section: Place | undefined): void {
  sectionBehind = section;
}

export function goBack(): void {
  if (sectionBehind && navigation.getRootState()?.index === 1) open(sectionBehind);
  else if (navigation.canGoBack()) navigation.dispatch(CommonActions.goBack());
}

export function openWhatWaited(): void {
  const go = waiting;
  waiting = undefined;
  go?.();
}
