import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import { fetchPlaylists } from '@/lib/api/playlists';
import type { Playlist, PlaylistDetail } from '@/lib/api/types';
import { downloadPlaylist } from '@/lib/catalogue/downloads';
import { PLAYLIST_KEY_PREFIX } from '@/lib/catalogue/eviction';

export function usePlaylists(): CachedResponse<Playlist[]> {
  return useCachedResponse('playlists', ({ apiClient }) => fetchPlaylists(apiClient));
}

export function usePlaylist(playlistId: string): CachedResponse<PlaylistDetail> {
  return useCachedResponse(PLAYLIST_KEY_PREFIX + playlistId, (sources) =>
    downloadPlaylist(sources, playlistId),
  );
}
