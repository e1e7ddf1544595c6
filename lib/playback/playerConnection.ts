import type { PlayerCommand, PlayerEvent } from './protocol';

const READY_TIMEOUT_MS = 15_000;
/** The video was removed or made private, or its owner forbids embedding. */
const UNAVAILABLE_ERROR_CODES: readonly (number | null)[] = [100, 101, 150];

export type PlayerStatus = 'loading' | 'ready' | 'offline' | 'failed' | 'unavailable';
export type CommandSender = (command: PlayerCommand) => void;

export function canPlayVideo(status: PlayerStatus): status is 'loading' | 'ready' {
  return status === 'loading' || status === 'ready';
}

/** Follows one player view from loading to ready or failed, and queues commands meanwhile. */
export class PlayerConnection {
  private status: PlayerStatus = 'loading';
  private queuedCommands: PlayerCommand[] = [];
  private sendToPage: CommandSender | undefined;
  private readyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly buildLoadCommand: () => PlayerCommand,
    private readonly onStatusChange: (status: PlayerStatus) => void,
  ) {}

  open(sendToPage: CommandSender): void {
    this.sendToPage = sendToPage;
    this.setStatus('loading');
    // The player sends no event at all for some failures.
    this.readyTimer = setTimeout(() => this.setStatus('failed'), READY_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.readyTimer);
    this.sendToPage = undefined;
    this.queuedCommands = [];
  }

  sendCommand(command: PlayerCommand): void {
    if (this.status === 'ready') this.sendToPage?.(command);
    if (this.status === 'loading') this.queuedCommands.push(command);
  }

  handleEvent(event: PlayerEvent): void {
    if (event.type === 'pageLoaded') this.sendToPage?.(this.buildLoadCommand());
    if (event.type === 'ready' && this.status === 'loading') this.setStatus('ready');
    if (event.type === 'error') {
      this.setStatus(UNAVAILABLE_ERROR_CODES.includes(event.code) ? 'unavailable' : 'failed');
    }
  }

  setStatus(status: PlayerStatus): void {
    clearTimeout(this.readyTimer);
    this.status = status;
    this.queuedCommands.splice(0).forEach((command) => this.sendCommand(command));
    this.onStatusChange(status);
  }
}
