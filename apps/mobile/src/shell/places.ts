import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { allows } from '@desk/core/rules/permissions';
import { useViewer } from '../data/session/store';
import type { ScreenEntry, Section } from '../extend/feature';
import { sectionsRoute } from '../navigation/navigate';
import { linkPrefixes } from '../platform/links';
import { features } from './features';

export const sections: Section[] = features.flatMap((feature) => feature.sections ?? []);
const screens: ScreenEntry[] = features.flatMap((feature) => feature.screens ?? []);

export const more = { place: { name: 'More', path: 'more', isSection: true }, title: 'More', icon: Ellipsis };

export function screensFor(signedIn: boolean): ScreenEntry[] {
  return screens.filter(({ audience }) => audience === 'anyone' || (audience === 'guests') !== signedIn);
}

export function useAllowedSections(): Section[] {
  const viewer = useViewer();
  return sections.filter(({ gate = {} }) => allows(viewer, gate));
}

/** The section that a route is, or lies within. */
export function sectionOf(routeName: string | undefined): Section | undefined {
  const name = screens.find(({ place }) => place.name === routeName)?.within?.name ?? routeName;
  return sections.find(({ place }) => place.name === name);
}

export function linkingFor(signedIn: boolean): LinkingOptions<ParamListBase> {
  const pathsOf = (entries: Pick<ScreenEntry, 'place'>[]): Record<string, string> =>
    Object.fromEntries(entries.map(({ place }) => [place.name, place.path]));
  const stacked = pathsOf(screensFor(signedIn));
  return {
    prefixes: linkPrefixes,
    config: signedIn
      ? {
          initialRouteName: sectionsRoute,
          screens: { ...stacked, [sectionsRoute]: { screens: pathsOf([...sections, more]) } },
        }
      : { screens: stacked },
  } as LinkingOptions<ParamListBase>;
}
