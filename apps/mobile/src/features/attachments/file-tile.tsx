import FileIcon from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { formatSize, hasPreview, isPicture } from '@desk/core/rules/attachments';
import { useAction } from '../../data/change';
import { useProgress } from '../../data/transfers';
import { downloads } from '../../platform/files/downloads';
import { IconButton } from '../../ui/button';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useUri } from '../../platform/files/pictures';
import { uriOfFile, type ShownFile } from './fetch-file';
import { PictureViewer } from './picture-viewer';

const thumbnail = 52;
const preview = 148;

interface Props {
  file: ShownFile;
  /** Shows a picture large enough to be recognised. */
  large?: boolean;
  onRemove?: () => void;
}

export function FileTile({ file, large, onRemove }: Props): ReactNode {
  const colors = useColors();
  const [viewing, setViewing] = useState(false);
  const progress = useProgress(file);
  const { uri } = useUri(hasPreview(file) ? file.id : undefined, () => uriOfFile(file));
  const opening = useAction(async () => downloads.open(await uriOfFile(file), file));
  const size = formatSize(file.size);
  const face = large
    ? { width: '100%' as const, height: preview }
    : { width: thumbnail, minHeight: thumbnail };
  return (
    <Inline
      role="listitem"
      style={[
        {
          flexGrow: 1,
          flexBasis: large ? 136 : 220,
          maxWidth: large ? 240 : 360,
          gap: 0,
          overflow: 'hidden',
        },
        { borderWidth: 1, borderColor: colors.line, borderRadius: radius.m, backgroundColor: colors.page },
      ]}
    >
      <Touchable
        aria-label={`Open ${file.name}, ${size}`}
        onPress={() => (isPicture(file) ? setViewing(true) : opening.busy || opening.run())}
        style={{ flex: 1, flexDirection: large ? 'column' : 'row' }}
      >
        <View
          style={[face, { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.pressed }]}
        >
          {uri ? (
            <Image aria-hidden source={{ uri }} resizeMethod="resize" style={[face, { flexGrow: 1 }]} />
          ) : (
            <Icon of={glyphOf(file)} />
          )}
        </View>
        <Stack
          grow={!large}
          style={{ justifyContent: 'center', paddingHorizontal: space.s, paddingVertical: space.xs }}
        >
          <Text size="small" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text size="caption" color="muted">
            {progress === undefined
              ? `${endingOf(file)}${size}`
              : `${Math.floor(progress * 100)}% of ${size}`}
          </Text>
        </Stack>
      </Touchable>
      {onRemove && <IconButton label={`Remove ${file.name}`} icon={X} onPress={onRemove} />}
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={file.name}
          aria-valuenow={Math.floor(progress * 100)}
          style={{
            position: 'absolute',
            left: 0,
            bottom: 0,
            height: 3,
            width: `${Math.max(progress * 100, 2)}%`,
            backgroundColor: colors.accent,
          }}
        />
      )}
      {viewing && <PictureViewer file={file} onClose={() => setViewing(false)} />}
    </Inline>
  );
}

function glyphOf({ contentType }: ShownFile): Glyph {
  if (contentType.startsWith('image/')) return FileImage;
  return /^text\/|pdf$|word/.test(contentType) ? FileText : FileIcon;
}

// A long name is cut short, and its ending says what a tap will open.
function endingOf({ name }: ShownFile): string {
  const ending = /\.(\w{1,8})$/.exec(name)?.[1];
  return ending ? `${ending.toUpperCase()} · ` : '';
}
