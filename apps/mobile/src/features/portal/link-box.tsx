import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { copyText } from '../../platform/clipboard';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function LinkBox({ url }: { url: string }): ReactNode {
  return (
    <Stack gap="s">
      <Text selectable size="small">
        {url}
      </Text>
      <Inline wrap>
        <Button label="Copy link" icon={Copy} onPress={() => void copyText(url)} />
        <Button label="Open" icon={ExternalLink} onPress={() => void Linking.openURL(url)} />
      </Inline>
    </Stack>
  );
}
