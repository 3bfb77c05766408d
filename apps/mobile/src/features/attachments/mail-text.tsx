import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactNode } from 'react';
import type { Attachment, TimelineItem } from '@desk/core/model/timeline';
import { hasRemoteImages, startOfHtml } from '@desk/core/rules/mail-markup';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import type { Pictures } from '../../platform/files/pictures';
import { RichText } from '../../ui/rich-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { uriOfFile, uriOfRemoteImage } from './fetch-file';
import { PictureViewer } from './picture-viewer';

// Drawing megabytes of mail at once would hold up the whole timeline.
const charactersAtOnce = 100_000;

/** A message's text or its quoted history, with embedded pictures at once and remote ones when asked for. */
export function MailText({ item, html }: { item: TimelineItem; html: string }): ReactNode {
  const { id, ticketId, attachments } = item;
  // Counts the times that the agent asked, so that asking again tries again.
  const [asked, setAsked] = useState(0);
  const [problem, setProblem] = useState<string>();
  const [viewed, setViewed] = useState<Attachment>();
  const [length, setLength] = useState(charactersAtOnce);
  const shown = startOfHtml(html, length);

  const pictures = useMemo((): Pictures => {
    const embedded = (fileId?: string): Attachment | undefined =>
      attachments.find((file) => file.id === fileId);
    return {
      load({ attachmentId, remoteUrl }) {
        const file = embedded(attachmentId);
        const loading = file
          ? uriOfFile(file)
          : remoteUrl && asked > 0
            ? uriOfRemoteImage({ id, ticketId }, remoteUrl)
            : undefined;
        loading?.catch(({ message }: Error) => setProblem(message));
        return loading;
      },
      open: (fileId) => setViewed(embedded(fileId)),
    };
  }, [id, ticketId, attachments, asked]);

  function loadImages(): void {
    setProblem(undefined);
    setAsked(asked + 1);
  }

  return (
    <>
      {(problem ?? (asked === 0 && hasRemoteImages(shown))) && (
        <Inline style={{ marginVertical: -space.s, marginRight: -space.m }}>
          <Icon of={ImageOff} size={16} />
          <Text size="small" color="muted" style={{ flex: 1 }}>
            {problem ?? 'Remote images are off'}
          </Text>
          <Button look="quiet" label="Load images" onPress={loadImages} />
        </Inline>
      )}
      {shown !== '' && <RichText html={shown} pictures={pictures} />}
      {shown !== html && <Button label="Show more of this message" onPress={() => setLength(length * 2)} />}
      {viewed && <PictureViewer file={viewed} onClose={() => setViewed(undefined)} />}
    </>
  );
}
