export const PLANNING_ERROR_CODES = [
  'assistant_unavailable',
  'forecast_unavailable',
  'trip_too_long',
  'budget_too_low',
  'nothing_to_plan',
  'question_too_broad',
] as const;
