// Screen tests draw nothing. Pixels are tested against CanvasKit in src/features/visualizer/rendering.
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/src/skia/types'),
  Canvas: () => null,
  Image: () => null,
}));

jest.mock('@/features/visualizer/rendering/skia-graphics', () => ({
  createSkiaGraphics: () => ({
    drawPass: () => {},
    uploadTexture: () => {},
    deleteTexture: () => {},
    presentFrame: () => null,
    encodeFrame: () => '',
    dispose: () => {},
  }),
}));
