import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia reads global.CanvasKit while its module is evaluated, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(async () => {
  const { Preview } = await import('./preview/preview');
  registerRootComponent(Preview);
});
