import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import type { LocalFile } from '@desk/core/model/attachment';
import { useAction } from '../../data/change';
import { keepFile } from '../../data/uploads';
import type { ChosenFile, FileSource } from '../../platform/files/contract';
import { Dropping } from '../../platform/files/dropping';
import { fileSources, pickFiles } from '../../platform/files/pickers';
import { toast } from '../../platform/toast';
import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius, useColors } from '../../ui/tokens';

interface Props {
  onAdd: (files: LocalFile[]) => void;
}

const label = 'Attach files';

const sourceRows = {
  camera: { title: 'Take a photo', icon: Camera },
  library: { title: 'Photo library', icon: Images },
  files: { title: 'Files', icon: FolderOpen },
};

export function AttachButton({ onAdd, withLabel }: Props & { withLabel?: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  // The sheet stays until the picker is done: iOS drops a picker that opens while a sheet is closing.
  const picking = useAction(async (source: FileSource) => {
    await keepAll(await pickFiles(source).finally(() => setAsking(false)), onAdd);
  });
  const onPress = (): void => (fileSources.length > 1 ? setAsking(true) : picking.run('files'));
  const Face = withLabel ? Button : IconButton;
  return (
    <>
      <Face {...{ label, onPress }} icon={Paperclip} />
      {asking && (
        <Sheet flush title={label} onClose={() => setAsking(false)}>
          {fileSources.map((source) => (
            <Row
              key={source}
              {...sourceRows[source]}
              disabled={picking.busy}
              onPress={() => picking.run(source)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** While it is on the screen in front, a file dropped or pasted anywhere in the window is attached. */
export function FileDrop({ onAdd, children }: Props & { children?: ReactNode }): ReactNode {
  const colors = useColors();
  const isInFront = useIsFocused();
  return (
    <>
      {children}
      {isInFront && (
        <Dropping onFiles={(chosen) => void keepAll(chosen, onAdd)}>
          <Stack
            grow
            style={{ alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim }}
          >
            <Inline pad="xl" style={{ borderRadius: radius.l, backgroundColor: colors.raised }}>
              <Icon of={Paperclip} color="accent" />
              <Text size="title">Drop to attach</Text>
            </Inline>
          </Stack>
        </Dropping>
      )}
    </>
  );
}

// One file that cannot be kept does not cost the others.
async function keepAll(chosen: ChosenFile[], onAdd: Props['onAdd']): Promise<void> {
  const kept: LocalFile[] = [];
  for (const file of chosen) {
    await keepFile(file).then(
      (local) => kept.push(local),
      ({ message }: Error) => toast(message, 'error'),
    );
  }
  if (kept.length > 0) onAdd(kept);
}
