import { type FakeApiData, selectCataloguePage, selectLineMatches } from './fakeApiData';

export type ServerFault = 'down' | 'slow' | 'internalError' | 'captivePortal';

/** Answers the learner API from fixed data. Its translator returns `[lang] text`. */
export class FakeApiServer {
  readonly requestUrls: URL[] = [];
  /** Returns the fault to inject for a request, or null to answer it. */
  getFault: (url: URL) => ServerFault | null = () => null;

  constructor(readonly data: FakeApiData) {}

  async handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    this.requestUrls.push(url);
    switch (this.getFault(url)) {
      case 'down':
        throw new TypeError('Network request failed');
      case 'slow':
        return new Promise((_resolve, reject) =>
          request.signal.addEventListener('abort', () => reject(new Error('request aborted'))),
        );
      case 'internalError':
        return new Response('Internal Server Error', { status: 500 });
      case 'captivePortal':
        return new Response('<html><body>Sign in to Wi-Fi</body></html>');
    }
    const body =
      url.pathname === '/translate' ? await translateRequest(request) : this.findResource(url);
    const errorBody = { code: 'not_found', message: `no such resource: path=${url.pathname}` };
    return new Response(JSON.stringify(body ?? errorBody), { status: body ? 200 : 404 });
  }

  private findResource({ pathname, searchParams }: URL): object | undefined {
    const { videos, lines, words, playlists, languages, banners, dictionary } = this.data;
    const [, collection, id = '', child] = pathname.split('/').map(decodeURIComponent);
    switch ([collection, id && '{id}', child].filter(Boolean).join('/')) {
      case 'catalogue':
        return selectCataloguePage(this.data, searchParams);
      case 'videos/{id}':
        return videos.find((video) => video.id === id);
      case 'videos/{id}/subtitles':
        return { items: lines.filter((line) => line.videoId === id) };
      case 'videos/{id}/words':
        return { items: words.filter((word) => word.videoId === id) };
      case 'topics':
        return { items: [...new Set(videos.flatMap((video) => video.topics))] };
      case 'playlists':
        return { items: playlists };
      case 'playlists/{id}': {
        const playlist = playlists.find((candidate) => candidate.id === id);
        return (
          playlist && {
            ...playlist,
            videos: videos.filter((video) => playlist.videoIds.includes(video.id)),
          }
        );
      }
      case 'languages':
        return { items: languages };
      case 'dictionary/{id}':
        return dictionary[id.toLowerCase()];
      case 'lines':
        return selectLineMatches(this.data, searchParams);
      case 'banners':
        return { items: banners };
    }
  }
}

async function translateRequest(request: Request): Promise<object> {
  const { lang, text } = await request.json();
  return { text: `[${lang}] ${text}` };
}
