import { FONT_FILES } from '@runut/mobile/assets/fonts';
import type { ReadFace } from '@runut/mobile/services/device/fonts';
import { Asset } from 'expo-asset';

export const fetchFace: ReadFace = async (face) => {
  const response = await fetch(Asset.fromModule(FONT_FILES[face]).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
};
