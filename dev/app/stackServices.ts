import type { AppServices } from '@goreto/mobile/src/services';
import type { DevEvent } from '../server/events';
import type { StackUrls } from '../stack/addresses';
import { StandInPushReceiver } from '../standIns/pushReceiver';

const RECONNECT_DELAY_MS = 3000;
const SAMPLE_COMPANY = {
  name: 'Sample Company Pvt. Ltd.',
  address: 'Thamel, Kathmandu',
  registrationNo: '000000/083',
  pan: '000000000',
  phone: '+97714000000',
  email: 'help@example.com',
};

function subscribeToDevEvents(panelUrl: string, onEvent: (event: DevEvent) => void): void {
  const socket = new WebSocket(panelUrl.replace('http', 'ws'));
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data) as DevEvent);
  socket.onclose = () =>
    setTimeout(() => subscribeToDevEvents(panelUrl, onEvent), RECONNECT_DELAY_MS);
}

/** The services that come from the dev stack, in a browser and on a phone alike. */
export function createStackServices(
  urls: StackUrls,
): Pick<AppServices, 'clock' | 'functionsUrl' | 'push' | 'company'> {
  const push = new StandInPushReceiver();
  let offsetMs = 0;
  subscribeToDevEvents(urls.panel, (event) => {
    if (event.type === 'clock') offsetMs = event.offsetMs;
    if (event.type === 'push') push.receive(event.pushToken, event.message);
  });
  return {
    clock: { now: () => Date.now() + offsetMs },
    functionsUrl: urls.functions,
    push,
    company: SAMPLE_COMPANY,
  };
}
