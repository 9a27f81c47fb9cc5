// Screen tests draw nothing: the Skia views are empty and no GPU surface can be created.
// Pixels are tested against CanvasKit in src/features/visualizer/rendering.
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: () => null,
  Image: () => null,
  Skia: { Surface: { MakeOffscreen: () => null } },
}));
