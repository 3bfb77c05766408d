import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { calendarEndpoints } from '@desk/core/api/calendar';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useEndpoint } from '../../data/queries';
import { copyText } from '../../platform/clipboard';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { TextField } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { topics } from './queries';

const { getCalendarFeed, openCalendarFeed, revokeCalendarFeed } = calendarEndpoints;
const endsTheOld = { message: 'Calendars that use the present address will stop updating.', danger: true };

export default function FeedScreen(): ReactNode {
  const feed = useEndpoint(getCalendarFeed, {}, { topics, kept: false });
  const disabled = useOffline();
  const create = useAction(() => change(openCalendarFeed, {}, { topics }));
  const renew = useAction(async () => {
    if (await confirm({ ...endsTheOld, title: 'Replace the address?', yes: 'Replace' }))
      await change(openCalendarFeed, {}, { topics, done: 'Address replaced' });
  });
  const revoke = useAction(async () => {
    if (await confirm({ ...endsTheOld, title: 'Turn the feed off?', yes: 'Turn off' }))
      await change(revokeCalendarFeed, {}, { topics, done: 'Feed turned off' });
  });
  return (
    <Screen title="Subscribe">
      <Loaded query={feed}>
        {({ url }) => (
          <Body width="form">
            <Text color="muted">
              See your items and the due times of your tickets in Google Calendar, Outlook or Apple Calendar.
              Of a ticket, only its number and a link are shared.
            </Text>
            {url ? (
              <>
                <TextField
                  label="Private address"
                  hint="Add it there as a calendar “from URL”. Anyone who has it can read the feed."
                  value={url}
                  onChange={() => undefined}
                  readOnly
                  selectTextOnFocus
                />
                <Stack gap="s">
                  <Button
                    label="Copy address"
                    look="primary"
                    icon={Copy}
                    onPress={() => void copyText(url)}
                  />
                  <Button label="New address" disabled={disabled} onPress={() => renew.run()} />
                  <Button label="Turn off" look="danger" disabled={disabled} onPress={() => revoke.run()} />
                </Stack>
              </>
            ) : (
              <Button
                label="Create a private address"
                look="primary"
                {...{ disabled, busy: create.busy }}
                onPress={() => create.run()}
              />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
