import type { HttpRequest, HttpResponse } from '../fake-server/http';

function createFormData({ file, ...fields }: Record<string, unknown>): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  formData.append('file', new Blob([file as BlobPart]));
  return formData;
}

export async function sendHttpRequest(
  baseUrl: string,
  { method, url, headers, body }: HttpRequest,
): Promise<HttpResponse> {
  // The Content-Type of a multipart body names its boundary, which only fetch knows.
  const { 'content-type': contentType, ...otherHeaders } = headers;
  const content = body?.file
    ? { headers: otherHeaders, body: createFormData(body) }
    : { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(baseUrl + url, { method, ...content });
  const isFile = response.headers.get('content-type')?.includes('json') === false;
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isFile ? new Uint8Array(await response.arrayBuffer()) : await response.text(),
  };
}
