import type {
  Banner,
  CataloguePage,
  DictionaryEntry,
  Language,
  LineMatchList,
  Playlist,
  SubtitleLine,
  Video,
  VideoWord,
} from '@/lib/api/types';
import { findPhraseRange } from '@/lib/text/phrase';

export interface FakeApiData {
  videos: Video[];
  lines: SubtitleLine[];
  words: VideoWord[];
  playlists: Playlist[];
  languages: Language[];
  banners: Banner[];
  /** Entries by the lower-case form that finds them. */
  dictionary: Record<string, DictionaryEntry>;
}

function matchesFilters(video: Video, query: URLSearchParams): boolean {
  const predicates: Record<string, (value: string) => boolean> = {
    since: (since) => Date.parse(video.updatedAt) > Date.parse(since),
    category: (category) => video.category === category,
    skill: (skill) => video.skills.some((videoSkill) => videoSkill === skill),
    topic: (topic) => video.topics.includes(topic),
    band: (band) =>
      video.bandMax >= Number(band) && (band === '8' || video.bandMin < Number(band) + 1),
    q: (text) => video.title.toLowerCase().includes(text.toLowerCase()),
  };
  const isListed = video.embeddable || query.has('since');
  return isListed && [...query].every(([name, value]) => predicates[name]?.(value) ?? true);
}

export function selectCataloguePage(
  { videos }: FakeApiData,
  query: URLSearchParams,
): CataloguePage {
  const page = Number(query.get('page') ?? 1);
  const size = Number(query.get('size') ?? 20);
  const sortKey = query.has('since') ? 'updatedAt' : 'publishedAt';
  const matches = videos
    .filter((video) => matchesFilters(video, query))
    .toSorted((first, second) => second[sortKey].localeCompare(first[sortKey]));
  return {
    items: matches.slice((page - 1) * size, page * size),
    page,
    hasMore: matches.length > page * size,
    latestUpdatedAt:
      videos
        .map((video) => video.updatedAt)
        .toSorted()
        .at(-1) ?? null,
  };
}

export function selectLineMatches(
  { videos, lines }: FakeApiData,
  query: URLSearchParams,
): LineMatchList {
  const items = videos
    .filter((video) => video.embeddable && video.id !== query.get('excludeVideoId'))
    .flatMap((video) =>
      lines
        .filter(
          (line) => line.videoId === video.id && findPhraseRange(line.text, query.get('q') ?? ''),
        )
        .map((line) => ({ video, line })),
    );
  return { items, hasMore: false };
}
