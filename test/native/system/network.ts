import { DeviceEventEmitter, Platform } from 'react-native';
import { type FormPart, system } from './state';

// The native halves of XMLHttpRequest and expo/fetch. Their JavaScript halves run as they do on a phone.

const { node } = outside;

/** Never settles once the test has ended, as nothing reaches an app that has been killed. */
function whileOn<Value>(arrival: Promise<Value>) {
  const { serial } = system;
  return arrival.finally(() => system.serial === serial || new Promise(() => {}));
}

async function send(url: string, init: RequestInit) {
  if (system.airplaneMode) throw new Error('The Internet connection appears to be offline.');
  if (!url.startsWith(`${outside.url}/`)) {
    console.error(`The app called ${url}, which is not its server`);
    throw new Error('Unknown host');
  }
  return whileOn(node.fetch(url, init));
}

function multipart(parts: FormPart[], contentType = 'multipart/form-data') {
  if (Platform.OS === 'android' && !contentType.startsWith('multipart/'))
    throw new Error(`multipart != ${contentType}`);
  system.uploads.push(parts);
  const form = new node.FormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (string !== undefined) form.append(fieldName, string);
    else form.append(fieldName, new node.Blob([system.files.get(uri!)!], { type }), name);
  }
  return form;
}

type Body = string | null | { getParts(): FormPart[] };

async function exchange(
  id: number,
  method: string,
  url: string,
  headers: Record<string, string>,
  body: Body,
) {
  const { 'content-type': contentType, ...otherHeaders } = headers;
  const response = await send(
    url,
    body && typeof body === 'object'
      ? { method, headers: otherHeaders, body: multipart(body.getParts(), contentType) }
      : { method, headers, body },
  );
  const text = await whileOn(response.text());
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    id,
    response.status,
    Object.fromEntries(response.headers),
    url,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, text]);
}

let lastRequestId = 0;

export const networking = {
  addListener: (event: string, listener: () => void) => DeviceEventEmitter.addListener(event, listener),
  abortRequest() {},
  sendRequest(method, _name, url, headers, body, _type, _incremental, _timeout, onId) {
    const id = ++lastRequestId;
    const complete = (error?: Error) =>
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, error?.message, false]);
    onId(id);
    exchange(id, method, url, headers, body).then(() => complete(), complete);
  },
};

/** Small enough to cut Hangul syllables and events in two, as a real network may. */
const CHUNK_BYTES = 101;

class NativeResponse extends globalThis.expo.SharedObject {
  received!: Response;

  get status() {
    return this.received.status;
  }

  text() {
    return whileOn(this.received.text());
  }

  async startStreaming() {
    if (system.cutNextStream) {
      system.cutNextStream = false;
      // iOS then reports no error, only that it has finished.
      this.emit('readyForJSFinalization');
      return null;
    }
    const { openStreams } = system;
    openStreams.add(this);
    void this.pump()
      .then(
        () => this.emit('didComplete'),
        (error) => this.emit('didFailWithError', error.message),
      )
      .finally(() => openStreams.delete(this));
    return null;
  }

  cancelStreaming() {}

  private async pump() {
    const reader = this.received.body!.getReader();
    const read = () => whileOn(reader.read());
    for (let chunk = await read(); !chunk.done; chunk = await read()) {
      for (let start = 0; start < chunk.value.length; start += CHUNK_BYTES) {
        const bytes = chunk.value.subarray(start, start + CHUNK_BYTES);
        // Expo's TextDecoder knows only the sandbox's own ArrayBuffer.
        const copy = new Uint8Array(new ArrayBuffer(bytes.length));
        copy.set(bytes);
        this.emit('didReceiveResponseData', copy);
      }
    }
  }
}

class NativeRequest {
  private readonly connection = new node.AbortController();

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, { method, headers }: RequestInit, body: BodyInit | null) {
    this.response.received = await send(url, { method, headers, body, signal: this.connection.signal });
  }

  cancel() {
    this.connection.abort();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
