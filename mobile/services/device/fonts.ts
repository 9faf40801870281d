import type { Face } from '@runut/domain/label/font-coverage';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_FILES } from '../../assets/fonts';

/** Reads one bundled face of the label font, in base 64. */
export type ReadFace = (face: Face) => Promise<string>;

export const readBundledFace: ReadFace = async (face) => {
  // Android unpacks an asset into the cache, which it may empty. A fresh Asset checks for the file.
  const { name, type, hash, uri } = Asset.fromModule(FONT_FILES[face]);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).base64();
};
