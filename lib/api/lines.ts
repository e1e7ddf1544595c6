import { type ApiClient, sendRequest } from './client';
import type { LineMatchList } from './types';

export interface PhraseQuery {
  phrase: string;
  excludeVideoId?: string;
}

export function fetchLineMatches(
  apiClient: ApiClient,
  { phrase, excludeVideoId }: PhraseQuery,
): Promise<LineMatchList> {
  return sendRequest((signal) =>
    apiClient.GET('/lines', { params: { query: { q: phrase, excludeVideoId } }, signal }),
  );
}
