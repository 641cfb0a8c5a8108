import { MAX_CONTEXT_QUESTIONS, type ActionOutput } from '@goreto/core';
import { callAction } from '../../data/client';
import { createSavedStore } from '../../offline/createSavedStore';

const MAX_SAVED_TURNS = 20;

export type Turn = ActionOutput<'planning.askAssistant'> & { number: number; question: string };

/** Newest first. The conversation is kept only on the phone. */
const store = createSavedStore<Turn[]>('conversation', []);

export const useTurns = store.useValue;

export function clearConversation(): void {
  store.update(() => []);
}

export async function askQuestion(question: string): Promise<void> {
  const turns = store.getValue();
  const questions = [question, ...turns.map((turn) => turn.question)]
    .slice(0, MAX_CONTEXT_QUESTIONS)
    .reverse();
  const citedListingIds =
    turns.find(({ listings }) => listings.length > 0)?.listings.map(({ id }) => id) ?? [];
  const reply = await callAction('planning.askAssistant', { questions, citedListingIds });
  const turn = { ...reply, question, number: (turns[0]?.number ?? 0) + 1 };
  store.update((currentTurns) => [turn, ...currentTurns].slice(0, MAX_SAVED_TURNS));
}
