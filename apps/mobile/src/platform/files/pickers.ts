import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { unknownType } from '@desk/core/model/attachment';
import { timelineLimits } from '@desk/core/model/timeline';
import type { ChosenFile, FileSource } from './contract';

export const fileSources: FileSource[] = ['camera', 'library', 'files'];

// Screenshots and animations stay as they are.
const unchangedTypes = ['image/png', 'image/gif'];

/** Gives nothing when the user changes their mind. */
export async function pickFiles(source: FileSource): Promise<ChosenFile[]> {
  if (source === 'files') {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => chosen(uri, name, mimeType));
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error('Allow the camera in Settings to take a photo');
  }
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: timelineLimits.attachments,
      }));
  const files: ChosenFile[] = [];
  // One at a time: a decoded photo takes some 50 MB.
  for (const asset of assets ?? []) files.push(await fromLibrary(asset));
  return files;
}

/** An iPhone's HEIC opens in few other places, and a photo's metadata says where the agent was. A new JPEG has neither. */
async function fromLibrary({ uri, fileName, mimeType = '', type }: ImagePickerAsset): Promise<ChosenFile> {
  const name = fileName ?? new File(uri).name;
  if (type === 'video' || unchangedTypes.includes(mimeType)) return chosen(uri, name, mimeType);
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    .finally(() => image.release());
  return chosen(jpeg.uri, `${name.replace(/\.\w+$/, '')}.jpg`, 'image/jpeg');
}

function chosen(uri: string, name: string, contentType?: string): ChosenFile {
  return { name, size: new File(uri).size, contentType: contentType || unknownType, content: uri };
}
