import { readFileSync } from 'node:fs';

import { DEV_API_PORT } from '../ports';
import { serveFakeApi } from './serveFakeApi';

const apiUrl = process.env.DEV_API_URL ?? `http://localhost:${DEV_API_PORT}`;
serveFakeApi(JSON.parse(readFileSync('dev/fakeServer/data.json', 'utf8')), apiUrl);
console.log(`The fixed-JSON server is at ${apiUrl}`);
