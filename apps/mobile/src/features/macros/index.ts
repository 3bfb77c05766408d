import { lazy } from 'react';
import { screen, type AppFeature } from '../../extend/feature';
import { settingsPlace } from '../settings';
import { MacroAction, MacroTool, MacrosRow } from './buttons';
import { macroPlace, macrosPlace, newMacroPlace } from './places';
import { holdMacros } from './queries';
import { SlashPicker } from './slash-picker';

holdMacros();

const within = settingsPlace;
const MacroScreen = lazy(() => import('./macro-screen'));

export const macros: AppFeature = {
  screens: [
    screen({
      place: macrosPlace,
      title: 'Saved replies',
      within,
      Component: lazy(() => import('./macros-screen')),
    }),
    screen({ place: newMacroPlace, title: 'New saved reply', within, Component: MacroScreen }),
    screen({ place: macroPlace, title: 'Saved reply', within, Component: MacroScreen }),
  ],
  fills: {
    ticketAction: MacroAction,
    composerTool: MacroTool,
    composerPrompt: SlashPicker,
    preferenceRow: MacrosRow,
  },
};
