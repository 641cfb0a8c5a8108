import { getForecast } from '../weather/getForecast';
import { adviseTrek } from './adviseTrek';
import { askAssistant } from './askAssistant';
import { interpretSearch } from './interpretSearch';
import { planTrip } from './planTrip';

export const planningHandlers = {
  'planning.getForecast': getForecast,
  'planning.interpretSearch': interpretSearch,
  'planning.askAssistant': askAssistant,
  'planning.planTrip': planTrip,
  'planning.adviseTrek': adviseTrek,
};
