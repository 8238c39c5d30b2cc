export interface ChosenFile {
  name: string;
  bytes: () => Promise<Uint8Array>;
  text: () => Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Apple's name for the same type. */
  uti: string;
  pieces: string[];
  /** A larger file is refused before the player is offered it. */
  limit?: number;
}
