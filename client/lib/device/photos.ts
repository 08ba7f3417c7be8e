import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoService } from "@/lib/services/files";

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.85;

export const photos: PhotoService = {
  async pickPhoto() {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    if (!assets) return null;

    const { uri, width, height } = assets[0];
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_SIDE_PX) {
      context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
    }
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(jpeg.uri).bytes();
  },
};
