export interface FakeRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is; anything else as JSON. */
  body: unknown;
  headers?: Record<string, string>;
}

/** One provider's side of the wire format. */
export interface FakeServer {
  origin: string;
  apiKeyHeader: string;
  /** The response that each trigger name forces. */
  responsesByTrigger: Record<string, FakeResponse>;
  /** Validates the request. `createReplyText` receives the text of the final user turn. */
  handleRequest(request: FakeRequest, createReplyText: (turnText: string) => string): FakeResponse;
  /** The text of the final user turn of a valid request. */
  getFinalTurnText(request: FakeRequest): string | undefined;
}
