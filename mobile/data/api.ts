import type { Answer, RouteKey, Sent } from '@dental/core/api/contract';
import type { RefusalBody } from '@dental/core/api/refusals';
import { fillPath, splitRoute } from '@dental/core/api/route';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { i18n } from '@/i18n';
import { ApiError } from './api-error';
import { useConnection } from './connection';
import { SERVER_URL } from './server-address';
import { endSession, useSession } from './session';

const http = create({ baseURL: SERVER_URL, timeout: 15_000 });
const NOT_MODIFIED = 304;

/**
 * Each route's last answer, so that a poll downloads nothing until it changes.
 * A weak tag is a hash of the answer, so it is safe to offer whatever the input or account.
 */
const lastAnswers = new Map<RouteKey, { etag: string; data: unknown }>();

function toApiError(error: unknown, token: string | null): unknown {
  if (!isAxiosError<RefusalBody | undefined>(error) || error.code === 'ERR_CANCELED') return error;
  const { status = 0, data } = error.response ?? {};
  useConnection.setState({ serverAnswers: status !== 0 });
  if (status === 401 && token === useSession.getState().token) endSession();
  return new ApiError(
    status,
    data?.error ? data : { error: 'unreachable', message: i18n.t('common.unreachable') },
  );
}

/** Calls a route of the contract. `config` is for what the contract doesn't describe: a file, a header, a signal. */
export async function api<K extends RouteKey>(
  key: K,
  input: Sent<K>,
  config?: AxiosRequestConfig,
): Promise<Answer<K>> {
  const { method, path } = splitRoute(key);
  const { params, query, body } = input as Partial<Record<'params' | 'query' | 'body', unknown>>;
  const { token } = useSession.getState();
  const last = lastAnswers.get(key);
  try {
    const response = await http.request<Answer<K>>({
      method,
      url: fillPath(path, params),
      params: query,
      data: body,
      validateStatus: (status) => status < 300 || status === NOT_MODIFIED,
      ...config,
      headers: {
        'Accept-Language': i18n.language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(last && { 'If-None-Match': last.etag }),
        ...config?.headers,
      },
    });
    useConnection.setState({ serverAnswers: true });
    if (last && response.status === NOT_MODIFIED) return last.data as Answer<K>;
    const etag = String(response.headers.etag);
    // Calls with a `config` carry files or the catalog, which are too big to keep twice.
    if (!config && etag.startsWith('W/')) lastAnswers.set(key, { etag, data: response.data });
    return response.data;
  } catch (error) {
    throw toApiError(error, token);
  }
}

export function probeServer(): void {
  http.get('/health').then(
    () => useConnection.setState({ serverAnswers: true }),
    () => undefined,
  );
}
