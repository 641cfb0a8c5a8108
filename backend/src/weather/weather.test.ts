import { HOUR_MS } from '@goreto/core';
import { describe, expect, test, vi } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { HTTP_FAILURES, startHttpServer } from '../../../test/support/startHttpServer';
import { createOpenMeteoSource } from './openMeteo';

describe('the Open-Meteo adapter', () => {
  async function fetchWith(handler, timeoutMs) {
    return createOpenMeteoSource({
      baseUrl: await startHttpServer(handler),
      timeoutMs,
    }).fetchForecast({ lat: 27.98, lon: 86.83, altitudeM: 5160 });
  }
  const createReply = (unit) => ({
    daily_units: { temperature_2m_max: unit },
    daily: { time: ['2027-03-01'], temperature_2m_max: [0], weather_code: [null] },
  });

  test("asks for the point's height and Nepal's days", async () => {
    const handler = vi.fn((_request, response) => response.json(createReply('°C')));
    await fetchWith(handler);
    expect(handler.mock.lastCall[0].query).toMatchObject({
      latitude: '27.98',
      longitude: '86.83',
      elevation: '5160',
      timezone: 'Asia/Kathmandu',
    });
  });

  test('keeps zero as zero and a missing value as null', async () => {
    const days = await fetchWith((_request, response) => response.json(createReply('°C')));
    expect(days).toEqual([
      { date: '2027-03-01', tMaxC: 0, tMinC: null, precipMm: null, code: null },
    ]);
  });

  test.each([
    ...HTTP_FAILURES,
    ['Fahrenheit', (_request, response) => response.json(createReply('°F'))],
  ])('rejects %s', async (_name, handler) => {
    await expect(fetchWith(handler, 500)).rejects.toThrow();
  });
});

describe('getForecast', () => {
  async function setUp() {
    const fetchForecast = vi.fn(async () => []);
    const backend = createTestBackend({ forecasts: { credit: 'Test', fetchForecast } });
    const { id: listingId } = await backend.createListing();
    return {
      backend,
      fetchForecast,
      getForecast: () => backend.callAction('anyone', 'planning.getForecast', { listingId }),
    };
  }

  test('100 requests at once cause one fetch', async () => {
    const { fetchForecast, getForecast } = await setUp();
    await Promise.all(Array.from({ length: 100 }, getForecast));
    expect(fetchForecast).toHaveBeenCalledOnce();
  });

  test.each([
    [3 * HOUR_MS - 1, 1],
    [3 * HOUR_MS, 2],
  ])('%i ms later there have been %i fetches', async (ageMs, fetchCount) => {
    const { backend, fetchForecast, getForecast } = await setUp();
    await getForecast();
    backend.advanceTime(ageMs);
    await getForecast();
    expect(fetchForecast).toHaveBeenCalledTimes(fetchCount);
  });

  test('a failing source gives the previous forecast with its own time', async () => {
    const { backend, fetchForecast, getForecast } = await setUp();
    const forecast = await getForecast();
    backend.advanceTime(4 * HOUR_MS);
    fetchForecast.mockRejectedValue(new Error('Unavailable'));
    expect(await getForecast()).toEqual(forecast);
  });

  test('a failing source with nothing cached gives no forecast', async () => {
    const { fetchForecast, getForecast } = await setUp();
    fetchForecast.mockRejectedValue(new Error('Unavailable'));
    await expect(getForecast()).rejects.toThrow('forecast_unavailable');
  });
});
