import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import sirv from 'sirv';

import type { FakeApiData } from '@/test/fakes/fakeApiData';
import { FakeApiServer } from '@/test/fakes/fakeApiServer';

import { DEV_API_PORT } from '../ports';

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
};

const apiUrl = process.env.DEV_API_URL ?? `http://localhost:${DEV_API_PORT}`;
const data: FakeApiData = JSON.parse(readFileSync(path.join(__dirname, 'data.json'), 'utf8'));
const videos = data.videos.map((video) => ({
  ...video,
  thumbnailUrl: apiUrl + video.thumbnailUrl,
}));
const apiServer = new FakeApiServer({ ...data, videos });
const serveThumbnail = sirv(path.join(__dirname, '../../server/dev/demo_lessons/thumbnails'));

createServer((request, response) => {
  serveThumbnail(request, response, async () => {
    const { method, url } = request;
    if (method === 'OPTIONS') return void response.writeHead(204, RESPONSE_HEADERS).end();
    const body = method === 'POST' ? await readText(request) : undefined;
    const reply = await apiServer
      .handleRequest(new Request(apiUrl + url, { method, body }))
      .catch(() => new Response(null, { status: 400 }));
    response.writeHead(reply.status, RESPONSE_HEADERS).end(await reply.text());
  });
}).listen(DEV_API_PORT, () => console.log(`The fixed-JSON server is at ${apiUrl}`));
