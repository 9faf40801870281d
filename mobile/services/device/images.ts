import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Images {
  /** Writes a temporary JPEG of this width, keeping the proportions. */
  toJpeg(uri: string, options: { width: number; quality: number }): Promise<Picture>;
}

export const expoImages: Images = {
  async toJpeg(uri, { width, quality }) {
    const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
    return image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  },
};
