import { Asset } from 'expo-asset';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, the library fetches its WebAssembly from a public CDN.
const wasm = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: (): string => wasm.uri } });

export async function readQr(frame: ImageData): Promise<string | undefined> {
  const [code] = await readBarcodes(frame, { formats: ['QRCode'], maxNumberOfSymbols: 1 });
  return code?.text;
}
