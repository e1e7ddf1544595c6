import { type ApiClient, sendRequest } from './client';
import type { SubtitleLine, Video, VideoWord } from './types';

export function fetchVideo(apiClient: ApiClient, id: string): Promise<Video> {
  return sendRequest((signal) =>
    apiClient.GET('/videos/{id}', { params: { path: { id } }, signal }),
  );
}

export async function fetchSubtitleLines(
  apiClient: ApiClient,
  id: string,
): Promise<SubtitleLine[]> {
  const { items } = await sendRequest((signal) =>
    apiClient.GET('/videos/{id}/subtitles', { params: { path: { id } }, signal }),
  );
  return items;
}

export async function fetchVideoWords(apiClient: ApiClient, id: string): Promise<VideoWord[]> {
  const { items } = await sendRequest((signal) =>
    apiClient.GET('/videos/{id}/words', { params: { path: { id } }, signal }),
  );
  return items;
}
