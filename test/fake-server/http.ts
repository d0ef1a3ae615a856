export interface HttpRequest {
  method: string;
  /** The path and query, such as `/projects?limit=5`. */
  url: string;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  /** Parsed JSON, or the fields of a multipart body with the bytes in `file`. */
  body?: Record<string, unknown>;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  /** JSON or HTML text, or the bytes of a file. */
  body: string | Uint8Array;
}

/** The fake server, or a connection to a real one. */
export interface HttpServer {
  handleRequest(request: HttpRequest): HttpResponse | Promise<HttpResponse>;
}
