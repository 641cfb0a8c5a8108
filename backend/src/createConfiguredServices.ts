import { requireHttpsSetting, requireSetting } from '@goreto/core';
import type { Services } from './context';
import { createChatCompletionsModel } from './planning/chatCompletions';
import { readSettings } from './settings';
import { createOpenMeteoSource } from './weather/openMeteo';

/** The production services that settings alone describe. One whose address is unset is left out. */
export function createConfiguredServices(variables: Record<string, string | undefined>): Services {
  const services: Services = { clock: Date, settings: readSettings(variables) };
  if (variables.GORETO_MODEL_URL) {
    services.model = createChatCompletionsModel({
      baseUrl: requireHttpsSetting(variables, 'GORETO_MODEL_URL'),
      modelName: requireSetting(variables, 'GORETO_MODEL_NAME'),
      apiKey: variables.GORETO_MODEL_KEY,
    });
  }
  if (variables.GORETO_FORECAST_URL) {
    services.forecasts = createOpenMeteoSource({
      baseUrl: requireHttpsSetting(variables, 'GORETO_FORECAST_URL'),
      apiKey: variables.GORETO_FORECAST_KEY,
    });
  }
  return services;
}
