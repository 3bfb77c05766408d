import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../data/change';
import { downloads } from '../../platform/files/downloads';
import { Modal } from '../../platform/modal';
import { IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { paper, useShape, useUri } from '../../platform/files/pictures';
import { uriOfFile, type ShownFile } from './fetch-file';

// Enough to read a desktop's screenshot on a phone.
const closeUp = 3;

export function PictureViewer({ file, onClose }: { file: ShownFile; onClose: () => void }): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { uri, error, retry } = useUri(file.id, () => uriOfFile(file));
  const saving = useAction(async () => downloads.open(await uriOfFile(file), file));
  const [zoomed, setZoomed] = useState(false);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={file.name} onRequestClose={onClose}>
      <Stack grow style={{ paddingTop: top, paddingBottom: bottom, backgroundColor: colors.sunken }}>
        <Inline gap="xs" style={{ padding: space.xs }}>
          <IconButton label="Close" icon={X} color="text" onPress={onClose} />
          <Text strong heading={2} numberOfLines={1} style={{ flex: 1 }}>
            {file.name}
          </Text>
          <IconButton
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            icon={zoomed ? ZoomOut : ZoomIn}
            color="text"
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton label="Save or share" icon={Download} color="text" onPress={() => saving.run()} />
        </Inline>
        <Loaded query={{ data: uri, error, refetch: retry }}>
          {(shown) => <Zoomable uri={shown} name={file.name} zoom={zoomed ? closeUp : 1} />}
        </Loaded>
      </Stack>
    </Modal>
  );
}

function Zoomable({ uri, name, zoom }: { uri: string; name: string; zoom: number }): ReactNode {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const shape = useShape(uri);
  const width = Math.min(shape.width, room.width, (room.height * shape.width) / shape.height) * zoom;
  return (
    <ScrollView
      tabIndex={0}
      maximumZoomScale={closeUp}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <ScrollView
        horizontal
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <Image
          alt={name}
          aria-label={name}
          source={{ uri }}
          style={{ width, height: (width * shape.height) / shape.width, backgroundColor: paper }}
        />
      </ScrollView>
    </ScrollView>
  );
}
