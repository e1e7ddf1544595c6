/** What the Player shows under the video. */
export type PlayerActivity = { type: 'study' };
