import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  uri: string;
}

/** A decoded picture in memory, which can be saved at several qualities for one decoding. */
export interface Bitmap {
  /** Writes a temporary file. */
  toJpeg(quality: number): Promise<Picture>;
  release(): void;
}

export interface Snapshot {
  uri: string;
  release(): void;
}

export interface Images {
  /** Scales to the one edge given, keeping the proportions. */
  open(uri: string, edge: Pick<Size, 'width'> | Pick<Size, 'height'>): Promise<Bitmap>;
  /** A temporary file of a view, with one pixel for each that it has on the screen. */
  snapshot(view: Parameters<typeof captureRef>[0]): Promise<Snapshot>;
}

export const expoImages: Images = {
  async open(uri, edge) {
    const context = ImageManipulator.manipulate(uri).resize(edge);
    // The garbage collector does not see native memory, and a 12 MP photo takes 48 MB of it.
    const image = await context.renderAsync().finally(() => context.release());
    return {
      toJpeg: (quality) => image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      release: () => image.release(),
    };
  },

  async snapshot(view) {
    // On iOS the other way of drawing gives a blank picture for a view larger than the screen.
    const uri = await captureRef(view, { format: 'jpg', quality: 1, useRenderInContext: true });
    return { uri, release: () => releaseCapture(uri) };
  },
};
