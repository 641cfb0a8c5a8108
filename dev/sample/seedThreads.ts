import { updateThreadSummary } from '@goreto/backend/chat/updateThreadSummary';
import { HOUR_MS } from '@goreto/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { Scenario } from './Scenario';

const SAMPLE_THREADS = [
  {
    travellerId: 'asha',
    listingId: 'gokyo-lakes-trek',
    lines: [
      'Namaste! Is mid March too cold at Gokyo?',
      'Namaste Asha. Nights are well below freezing, but the days are clear. We can lend you a down jacket.',
      'That helps, thank you. Can you do vegetarian meals?',
      'Of course, in every lodge on the way.',
    ],
  },
  {
    travellerId: 'asha',
    listingId: 'phewa-lakefront-hotel',
    lines: ['Can we check in early?', 'Yes, from 10 am if the room is ready.'],
  },
  {
    travellerId: 'applicant',
    listingId: 'everest-base-camp-trek',
    lines: ['Do you have room for a group of six in April?'],
  },
];

/** The two sides take turns, and the last line is unread. */
export async function seedThreads(scenario: Scenario): Promise<void> {
  const { context } = scenario;
  for (const { travellerId, listingId, lines } of SAMPLE_THREADS) {
    const { threadId } = await scenario.callAction(travellerId, 'account.openThread', {
      listingId,
    });
    const { operatorId } = await scenario.getRecord('threads', threadId);
    for (const [index, body] of lines.entries()) {
      const sentAt = context.clock.now() - (lines.length - index) * 7 * HOUR_MS;
      const senderId = index % 2 === 0 ? travellerId : operatorId;
      const readAt = index === lines.length - 1 ? null : sentAt;
      await context.collections.messages.add({
        threadId,
        senderId,
        body,
        readAt,
        clientId: `sample-${index}`,
        sentAt: Timestamp.fromMillis(sentAt),
      });
    }
    await updateThreadSummary(context, threadId);
  }
}
