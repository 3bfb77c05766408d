import type { ReactNode } from 'react';
import { portalEndpoints } from '@desk/core/api/portal';
import { pageNames, type PortalSettings } from '@desk/core/model/portal';
import { change, useAction } from '../../data/change';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Group } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { LinkBox } from './link-box';
import { portalTopics, usePortal } from './queries';

const details: [keyof PortalSettings, string][] = [
  ['requestForm', 'Anyone can send a request, with files.'],
  ['ticketPages', 'A customer reads and answers their own ticket. Replies by email carry the link.'],
  ['helpCentre', 'Anyone can read and search the published articles that are marked public.'],
  ['ratings', 'After a resolution, the customer is asked once: good or bad.'],
];

const cannotAnswer = 'Without private links, a request can be answered only by email.';

export default function PortalAdmin(): ReactNode {
  const switching = useAction((body: Partial<PortalSettings>) =>
    change(portalEndpoints.changePortal, { body }, { topics: portalTopics }),
  );
  return (
    <Loaded query={usePortal()}>
      {(portal) => (
        <Body width="form">
          <Text color="muted">
            Light pages that need no account and no mail server. They never show internal notes or their
            files.
          </Text>
          <Group>
            {details.map(([page, detail]) => (
              <Toggle
                key={page}
                label={pageNames[page]}
                detail={detail}
                value={portal[page]}
                onChange={(on) => switching.run({ [page]: on })}
              />
            ))}
          </Group>
          {portal.requestForm && !portal.ticketPages && <Notice tone="warning" message={cannotAnswer} />}
          {(portal.requestForm || portal.helpCentre) && (
            <Group title="The address to give your customers">
              <Stack pad="l">
                <LinkBox url={portal.url} />
              </Stack>
            </Group>
          )}
        </Body>
      )}
    </Loaded>
  );
}
