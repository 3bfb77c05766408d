import type { Offer } from '../../extend/commands';

export interface Keyboard {
  /** Runs the offers whose keys are pressed, until the returned function is called. */
  listen(this: void, offers: () => Offer[], singleKeysOn: () => boolean): () => void;
  /** Runs an offer as its keys would. */
  run(this: void, offer: Offer): void;
  /** Whether `$mod` is Cmd. */
  isApple: boolean;
}
