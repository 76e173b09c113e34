import type { Answer, RouteKey, Sent } from '@dental/core/api/contract';
import type { RefusalBody } from '@dental/core/api/refusals';
import { fillPath, splitRoute } from '@dental/core/api/route';
import { APP_VERSION_HEADER } from '@dental/core/app-version';
import { SECOND } from '@dental/core/duration';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { appVersion } from '@/device/app-version';
import { i18n } from '@/i18n';
import { ApiError } from './api-error';
import { useConnection } from './connection';
import { intend } from './intentions';
import { SERVER_URL } from './server-address';
import { endSession, useSession } from './session';

const http = create({ baseURL: SERVER_URL, timeout: 15 * SECOND });
const NOT_MODIFIED = 304;
const GATEWAY_FAILURES = [502, 503, 504];
const RESEND_PAUSES = [0.5 * SECOND, 1.5 * SECOND];

/**
 * Each route's last answer, so that a poll downloads nothing until it changes.
 * A weak tag is a hash of the answer, so it is safe to offer whatever the input or account.
 */
const lastAnswers = new Map<RouteKey, { etag: string; data: unknown }>();

/** Whether nothing came back, or only a proxy's page about a server that it can't reach. */
function isUnanswered(error: unknown): boolean {
  if (!isAxiosError<RefusalBody | undefined>(error) || error.code === 'ERR_CANCELED') return false;
  const { response } = error;
  return !response || (GATEWAY_FAILURES.includes(response.status) && !response.data?.error);
}

function toApiError(error: unknown, token: string | null, mayHaveArrived: boolean): unknown {
  if (!isAxiosError<RefusalBody | undefined>(error) || error.code === 'ERR_CANCELED') return error;
  const { status = 0, data } = error.response ?? {};
  useConnection.setState({ serverAnswers: !isUnanswered(error) });
  if (data?.error === 'app_outdated') useConnection.setState({ isAppOutdated: true });
  if (status === 401 && token && token === useSession.getState().token) endSession('lapsed');
  if (data?.error) return new ApiError(status, data);
  const failure = mayHaveArrived ? 'unconfirmed' : 'unreachable';
  return new ApiError(status, { error: failure, message: i18n.t(`common.${failure}`) });
}

/** Asks again while no answer comes. Under the same key, the server answers a repeat with the first result. */
async function sendUntilAnswered<Data>(
  request: AxiosRequestConfig,
  key: string,
): Promise<AxiosResponse<Data>> {
  const send = (): Promise<AxiosResponse<Data>> =>
    http.request({ ...request, headers: { ...request.headers, 'Idempotency-Key': key } });
  for (const pause of RESEND_PAUSES) {
    try {
      return await send();
    } catch (error) {
      if (!isUnanswered(error) || !useConnection.getState().hasNetwork) throw error;
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
  return send();
}

/**
 * Calls a route of the contract. `config` is for what the contract doesn't describe: a file, a header, a signal.
 * A signed-in write takes effect once, however often it is sent before it has succeeded.
 */
export async function api<K extends RouteKey>(
  key: K,
  input: Sent<K>,
  config?: AxiosRequestConfig,
): Promise<Answer<K>> {
  const { method, path } = splitRoute(key);
  const { params, query, body } = input as Partial<Record<'params' | 'query' | 'body', unknown>>;
  const { token } = useSession.getState();
  const last = lastAnswers.get(key);
  const url = fillPath(path, params);
  const headers = {
    'Accept-Language': i18n.language,
    [APP_VERSION_HEADER]: appVersion(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(last && { 'If-None-Match': last.etag }),
    ...config?.headers,
  };
  const request: AxiosRequestConfig = {
    method,
    url,
    params: query,
    data: body,
    validateStatus: (status) => status < 300 || status === NOT_MODIFIED,
    ...config,
    headers,
  };
  const intention =
    method !== 'GET' && headers.Authorization
      ? intend(`${method} ${url}`, config?.data ? null : JSON.stringify([headers.Authorization, query, body]))
      : undefined;
  const hadNetwork = useConnection.getState().hasNetwork;
  try {
    const response = await (intention
      ? sendUntilAnswered<Answer<K>>(request, intention.key)
      : http.request<Answer<K>>(request));
    intention?.fulfil();
    useConnection.setState({ serverAnswers: true, isAppOutdated: false });
    if (last && response.status === NOT_MODIFIED) return last.data as Answer<K>;
    const etag = String(response.headers.etag);
    // Calls with a `config` carry files or the catalog, which are too big to keep twice.
    if (!config && etag.startsWith('W/')) lastAnswers.set(key, { etag, data: response.data });
    return response.data;
  } catch (error) {
    throw toApiError(error, token, intention !== undefined && hadNetwork);
  }
}

/** For a call on behalf of a sign-in that isn't, or is no longer, the device's session. */
export function withToken(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function probeServer(): void {
  http.get('/health').then(
    // The system doesn't always report that the network is back.
    () => useConnection.setState({ hasNetwork: true, serverAnswers: true }),
    () => undefined,
  );
}
