import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import sirv from 'sirv';

import type { FakeApiData } from '@/test/fakes/fakeApiData';
import { FakeApiServer } from '@/test/fakes/fakeApiServer';

const THUMBNAIL_DIRECTORY = path.resolve('server/dev/demo_lessons/thumbnails');
const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
};

/** Serves `data` over HTTP. Each `thumbnailUrl` in it is the path of a demo thumbnail. */
export function serveFakeApi(
  data: FakeApiData,
  apiUrl: string,
): { apiServer: FakeApiServer; httpServer: Server } {
  const videos = data.videos.map((video) => ({
    ...video,
    thumbnailUrl: apiUrl + video.thumbnailUrl,
  }));
  const apiServer = new FakeApiServer({ ...data, videos });
  const serveThumbnail = sirv(THUMBNAIL_DIRECTORY);

  const httpServer = createServer((request, response) => {
    serveThumbnail(request, response, async () => {
      const { method, url } = request;
      if (method === 'OPTIONS') return void response.writeHead(204, RESPONSE_HEADERS).end();
      const body = method === 'POST' ? await readText(request) : undefined;
      const reply = await apiServer
        .handleRequest(new Request(apiUrl + url, { method, body }))
        .catch(() => new Response(null, { status: 400 }));
      response.writeHead(reply.status, RESPONSE_HEADERS).end(await reply.text());
    });
  }).listen(new URL(apiUrl).port);
  return { apiServer, httpServer };
}
