import { requestData, requestWithTimeout } from './request-data';

describe('requestData', () => {
  it('takes the code from the server’s error body', async () => {
    const error = { error: { code: 'no_match', message: 'No recording matches' } };
    const response = new Response(null, { status: 404 });

    await expect(requestData(Promise.resolve({ error, response }))).rejects.toMatchObject({
      status: 404,
      code: 'no_match',
    });
  });

  it('keeps the status of a proxy’s HTML error', async () => {
    const result = { error: '<html>', response: new Response(null, { status: 502 }) };

    await expect(requestData(Promise.resolve(result))).rejects.toMatchObject({ status: 502 });
  });
});

describe('requestWithTimeout', () => {
  it('rejects a stalled request as one without a response', async () => {
    jest.useFakeTimers();
    const request = requestWithTimeout(
      1000,
      (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

    jest.advanceTimersByTime(1000);

    await expect(request).rejects.toMatchObject({ status: null });
  });
});
