import { setTimeout } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@set-defteri/domain/sync';
import { apiAt } from '../../server/dev/client';

const RETRY_MS = 300;

const noAnswer = () => setTimeout(REQUEST_TIMEOUT_MS).then(() => Promise.reject(new Error('No answer')));

/** Sends a call to each process in turn, as it is, until one answers it. What has been answered is never sent again. */
export function patientApi(urls) {
  const apis = urls.map(apiAt);
  const unanswered = new Set();
  let [sent, repeated] = [0, 0];

  async function insist(...call) {
    try {
      return await Promise.race([apis[sent++ % apis.length].call(...call), noAnswer()]);
    } catch (error) {
      if (/ answered 4\d\d /.test(error.message)) throw error;
      repeated++;
      return setTimeout(RETRY_MS).then(() => insist(...call));
    }
  }

  return {
    call(...call) {
      const answer = insist(...call).finally(() => unanswered.delete(answer));
      unanswered.add(answer);
      return answer;
    },
    repeated: () => repeated,
    /** Resolves once the calls that are under way now have their answers. */
    answered: () => Promise.all(unanswered),
  };
}
