import FilePen from 'lucide-react-native/icons/file-pen';
import { countUnsent, useUnsent } from '../../data/unsent';
import { section, type AppFeature } from '../../extend/feature';
import { Banners } from './banners';
import { DraftsScreen } from './drafts-screen';
import { draftsPlace } from './places';
import { StayInSync } from './stay-in-sync';
import { UnsentMarks } from './unsent-marks';

export const offline: AppFeature = {
  sections: [
    section({
      place: draftsPlace,
      title: 'Drafts',
      icon: FilePen,
      Component: DraftsScreen,
      useBadge: () => useUnsent(countUnsent),
    }),
  ],
  fills: { background: StayInSync, banner: Banners, ticketMark: UnsentMarks },
};
