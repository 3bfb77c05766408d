import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { pathOf } from '@desk/core/api/client';
import { mailEndpoints, rawMailPaths } from '@desk/core/api/mail';
import { useAction } from '../../data/change';
import { saveFile } from '../../data/downloads';
import { useEndpoint } from '../../data/queries';
import { Button } from '../../ui/button';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';

const mainHeaders = /^(from|to|cc|reply-to|subject|date)$/i;
const file = { name: 'original.eml', contentType: 'message/rfc822' };

/** A mail's headers and all of its text, as plain text. */
export function OriginalMail({ mailId }: { mailId: string }): ReactNode {
  const params = { id: mailId };
  const query = useEndpoint(mailEndpoints.getOriginalMail, { params }, { topics: [], kept: false });
  const [showsAll, setShowsAll] = useState(false);
  const download = useAction(() =>
    saveFile(pathOf({ path: rawMailPaths.download }, { params }), file, mailId),
  );
  return (
    <>
      <Inline wrap>
        <Button label="Download" icon={Download} busy={download.busy} onPress={() => download.run()} />
        <Button
          look="quiet"
          label={showsAll ? 'Main headers' : 'All headers'}
          onPress={() => setShowsAll(!showsAll)}
        />
      </Inline>
      <Loaded query={query}>
        {({ headers, text }) => (
          <>
            <Stack gap="xs">
              {headers
                .filter(({ name }) => showsAll || mainHeaders.test(name))
                .map(({ name, value }, index) => (
                  <Text key={index} size="small" color="muted" selectable>
                    {name}: <Text size="small">{value}</Text>
                  </Text>
                ))}
            </Stack>
            <Divider />
            <Text size="small" selectable>
              {text || 'This mail has no text.'}
            </Text>
          </>
        )}
      </Loaded>
    </>
  );
}
