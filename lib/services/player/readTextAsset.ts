import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readTextAsset(assetId: number): Promise<string> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}
