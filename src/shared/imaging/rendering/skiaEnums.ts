// Importing the enums as values would load Skia's native module. The annotations make the compiler
// check each literal against its enum member.
import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia';

export const ALPHA_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
