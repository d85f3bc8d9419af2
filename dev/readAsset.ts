import { Asset } from 'expo-asset';

/** Metro serves every asset over HTTP, to the development build as well as to the browser. */
export async function readAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
