import * as v from 'valibot';

/** A message from the app to the player page. */
export type PlayerCommand =
  | { type: 'load'; videoId: string; startMs: number }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'seekTo'; timeMs: number; seekId: number }
  | { type: 'setRate'; rate: number }
  | { type: 'setStopTime'; stopTimeMs: number | null };

const playerEventSchema = v.variant('type', [
  /** The page can receive the `load` command. */
  v.object({ type: v.literal('pageLoaded') }),
  /** The player can receive the other commands. */
  v.object({ type: v.literal('ready') }),
  v.object({
    type: v.literal('stateChange'),
    state: v.picklist(['unstarted', 'playing', 'paused', 'buffering', 'ended']),
  }),
  v.object({
    type: v.literal('time'),
    timeMs: v.number(),
    /** `Date.now()` when the time was read. The page and the app share the phone's clock. */
    sampledAtMs: v.number(),
    rate: v.number(),
    /** False while paused, and while the time stalls, as during buffering or an ad. */
    isAdvancing: v.boolean(),
    /** The latest seek that the player has completed. */
    seekId: v.number(),
  }),
  v.object({ type: v.literal('stopTimeReached'), seekId: v.number() }),
  v.object({ type: v.literal('autoplayBlocked') }),
  /** `code` is the video host's, or null when the page or the host's script did not load. */
  v.object({ type: v.literal('error'), code: v.nullable(v.number()) }),
  v.object({ type: v.literal('processTerminated') }),
]);

/** A message from the player view to the app. */
export type PlayerEvent = v.InferOutput<typeof playerEventSchema>;
export type PlayerState = Extract<PlayerEvent, { type: 'stateChange' }>['state'];
export type TimeReport = Extract<PlayerEvent, { type: 'time' }>;

const messageSchema = v.pipe(v.string(), v.parseJson(), playerEventSchema);

/** Returns null for any other message: frames inside the player can post to the same bridge. */
export function parsePlayerEvent(message: unknown): PlayerEvent | null {
  const result = v.safeParse(messageSchema, message);
  return result.success ? result.output : null;
}
