import type { SubtitleLine, Video, VideoWord } from '@/lib/api/types';
import type { FakeApiData } from '@/test/fakes/fakeApiData';

/** Noon in the time zone of the test run. */
export const NOW = new Date(2027, 0, 8, 12);
export const VIDEO_ID = 'hometown001';
export const VIDEO_TITLE = 'Your hometown';
export const LINE_TEXTS = [
  'I have lived here for years',
  'The old harbour has been transformed into a thriving market.',
  'Most residents walk or cycle to work.',
  'That said, rents have risen considerably.',
];

export function buildVideo(overrides: Partial<Video> = {}): Video {
  return {
    id: VIDEO_ID,
    title: VIDEO_TITLE,
    channelTitle: 'Speak Up',
    durationSec: 60,
    category: 'skills',
    skills: ['speaking'],
    bandMin: 6,
    bandMax: 7,
    topics: [],
    pace: 'steady',
    publishedAt: NOW.toISOString(),
    updatedAt: '2027-01-01T00:00:00.000Z',
    embeddable: true,
    madeForKids: false,
    thumbnailUrl: 'https://example.com/thumbnail.jpg',
    ...overrides,
  };
}

/** Line n starts at 1 + 3n seconds and lasts 2.9 seconds. */
export function buildLines(texts: string[] = LINE_TEXTS, videoId = VIDEO_ID): SubtitleLine[] {
  return texts.map((text, index) => ({
    videoId,
    index,
    startMs: 1000 + index * 3000,
    endMs: 3900 + index * 3000,
    text,
  }));
}

export function buildVideoWord(overrides: Partial<VideoWord> = {}): VideoWord {
  return {
    videoId: VIDEO_ID,
    word: 'transform',
    forms: ['transformed'],
    meaningEn: 'to change completely',
    exampleLineIndex: 1,
    partOfSpeech: 'verb',
    pronunciation: 'trænsˈfɔːm',
    cefrLevel: 'B2',
    ...overrides,
  };
}

export function buildApiData(overrides: Partial<FakeApiData> = {}): FakeApiData {
  return {
    videos: [buildVideo()],
    lines: buildLines(),
    words: [buildVideoWord()],
    playlists: [{ id: 'speaking', title: 'Speaking in 14 days', videoIds: [VIDEO_ID] }],
    languages: [
      { code: 'ar', name: 'Arabic', nativeName: 'العربية' },
      { code: 'es', name: 'Spanish', nativeName: 'Español' },
      { code: 'vi', name: 'Vietnamese', nativeName: 'Tiếng Việt' },
    ],
    banners: [],
    dictionary: {
      residents: {
        word: 'resident',
        pronunciation: 'ˈrezɪdənt',
        cefrLevel: 'B2',
        senses: [
          { partOfSpeech: 'noun', meaningEn: 'someone who lives in a place', example: null },
          { partOfSpeech: 'noun', meaningEn: 'a doctor in training', example: null },
        ],
      },
    },
    ...overrides,
  };
}
