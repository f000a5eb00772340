import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the browser's decoder at the bundled file; by default it is fetched from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
