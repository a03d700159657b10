import { useRef } from 'react';
import { createUuid } from '../utils/createUuid';

/**
 * Wraps `sendRequest(api, input, config)`, which creates something, so that a retry cannot create
 * it twice. Every call sends the same Idempotency-Key until the server reports that key as used.
 */
export function useIdempotentRequest(sendRequest) {
  const keyRef = useRef(null);

  return async function sendIdempotentRequest(api, input) {
    keyRef.current ??= createUuid();
    const headers = { 'Idempotency-Key': keyRef.current };
    try {
      const result = await sendRequest(api, input, { headers });
      keyRef.current = null;
      return result;
    } catch (error) {
      if (error.code === 'idempotency_key_reused') keyRef.current = null;
      throw error;
    }
  };
}
