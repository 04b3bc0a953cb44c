export function sendRequest(request: Request, init?: RequestInit): Promise<Response> {
  return fetch(request, init);
}
