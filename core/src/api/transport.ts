import axios, { type AxiosAdapter, type AxiosProgressEvent, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError';
import { errorBodySchema } from './schemas/error';

export const API_TIMEOUT_MS = 20_000;

export interface TransportOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  timeoutMs?: number;
}

/** Receives the transferred fraction of a file, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  /** Marks a file transfer, whose timeout restarts at each progress event. */
  transfer?: 'upload' | 'download';
  onProgress?: ProgressListener;
  /** Converts a 2xx response, and throws if our server would not have sent it. */
  parse: (response: AxiosResponse<unknown>) => Result;
}

export type SendRequest = <Result>(request: ApiRequest<Result>) => Promise<Result>;
export type Transport = <Result>(
  request: ApiRequest<Result>,
  headers?: Record<string, string>,
) => Promise<Result>;

export function expectJson<Result>(schema: z.ZodType<Result>) {
  return (response: AxiosResponse<unknown>): Result => schema.parse(response.data);
}

export function expectNoContent({ status }: AxiosResponse<unknown>): void {
  if (status !== 204) {
    throw new Error(`Expected status 204, received ${status}`);
  }
}

export function expectFile({ data, headers }: AxiosResponse<unknown>): Blob {
  const type = String(headers['content-type']);
  // Our server sends even an uploaded HTML document as application/octet-stream.
  if (type.startsWith('text/html')) {
    throw new Error('Expected a file, received text/html');
  }
  return new Blob([data as ArrayBuffer], { type });
}

function parseResponse<Result>(request: ApiRequest<Result>, response: AxiosResponse): Result {
  if (response.status >= 200 && response.status < 300) {
    return request.parse(response);
  }
  const body: unknown =
    request.transfer === 'download'
      ? JSON.parse(new TextDecoder().decode(response.data))
      : response.data;
  const { code, message } = errorBodySchema.parse(body);
  throw new ApiError('http', { status: response.status, code, message });
}

export function createTransport(options: TransportOptions): Transport {
  const { baseUrl, adapter, timeoutMs = API_TIMEOUT_MS } = options;
  const http = axios.create({ baseURL: baseUrl, adapter, validateStatus: () => true });

  async function fetchResponse(request: ApiRequest<unknown>, headers?: Record<string, string>) {
    const controller = new AbortController();
    const startTimer = () => setTimeout(() => controller.abort(), timeoutMs);
    let timer = startTimer();
    let isSettled = false;

    function handleProgress({ progress }: AxiosProgressEvent) {
      // axios throttles these events, so one can arrive after the response.
      if (!isSettled) {
        clearTimeout(timer);
        timer = startTimer();
        request.onProgress?.(progress ?? 0);
      }
    }

    try {
      return await http.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        // Without this, axios labels an empty POST or PUT as a URL-encoded form.
        headers: request.body ? headers : { ...headers, 'Content-Type': false },
        signal: controller.signal,
        responseType: request.transfer === 'download' ? 'arraybuffer' : undefined,
        onUploadProgress: request.transfer === 'upload' ? handleProgress : undefined,
        onDownloadProgress: request.transfer === 'download' ? handleProgress : undefined,
      });
    } catch (error) {
      const isTimeout =
        controller.signal.aborted || (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
      // The axios error is not kept as the cause, because it holds the tokens and the request body.
      throw new ApiError(isTimeout ? 'timeout' : 'network', {
        message: `${request.method} ${request.path} failed: ${String(error)}`,
      });
    } finally {
      isSettled = true;
      clearTimeout(timer);
    }
  }

  return async (request, headers) => {
    const response = await fetchResponse(request, headers);
    try {
      return parseResponse(request, response);
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      throw new ApiError('invalid_response', {
        status: response.status,
        message: `Invalid ${response.status} response to ${request.method} ${request.path}: ${String(error)}`,
      });
    }
  };
}
