export interface ModelRequest {
  /** Names the reply's schema. */
  taskName: string;
  instructions: string;
  /** JSON. All text from users and operators is here, and never in `instructions`. */
  data: string;
  replySchema: object;
}

export interface LanguageModel {
  /** Resolves with the reply's parsed JSON, which the caller still validates. */
  complete(request: ModelRequest): Promise<unknown>;
}
