import { type ApiClient, sendRequest } from './client';
import type { Playlist, PlaylistDetail } from './types';

export async function fetchPlaylists(apiClient: ApiClient): Promise<Playlist[]> {
  const { items } = await sendRequest((signal) => apiClient.GET('/playlists', { signal }));
  return items;
}

export function fetchPlaylist(apiClient: ApiClient, id: string): Promise<PlaylistDetail> {
  return sendRequest((signal) =>
    apiClient.GET('/playlists/{id}', { params: { path: { id } }, signal }),
  );
}
