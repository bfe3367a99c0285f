import type { FileReply, FileRequest } from '../../ports/photo-store';
import { watchForStall } from '../stall';

/** `fetch` tells nothing of an upload's progress, and so cannot tell a slow one from a stalled one. */
export async function exchangeFile(request: FileRequest, sent?: Blob): Promise<FileReply & { file: Blob }> {
  const xhr = new XMLHttpRequest();
  const stall = watchForStall(() => xhr.abort());
  xhr.open(request.method, request.url);
  xhr.responseType = 'blob';
  for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
  for (const direction of [xhr, xhr.upload]) direction.addEventListener('progress', stall.moved);
  await new Promise((resolve) => {
    xhr.addEventListener('loadend', resolve);
    xhr.send(sent);
  });
  stall.stop();

  if (xhr.status === 0) throw new TypeError('The network failed');
  const file: Blob = xhr.response ?? new Blob();
  const isText = sent !== undefined || xhr.status !== 200;
  return { status: xhr.status, body: isText ? await file.text() : '', file };
}
