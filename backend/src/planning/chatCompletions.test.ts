import { expect, test } from 'vitest';
import { HTTP_FAILURES, startHttpServer } from '../../../test/support/startHttpServer';
import { createChatCompletionsModel } from './chatCompletions';

async function completeWith(handler, timeoutMs) {
  const model = createChatCompletionsModel({
    baseUrl: await startHttpServer(handler),
    modelName: 'small',
    timeoutMs,
  });
  return model.complete({
    taskName: 'task',
    instructions: 'Rules',
    data: '{}',
    replySchema: { type: 'object' },
  });
}

const createCompletion = (content, finishReason = 'stop') => ({
  choices: [{ finish_reason: finishReason, message: { content } }],
});

test('sends the response format that llama.cpp, Ollama and vLLM all accept', async () => {
  const requestBody = await completeWith(({ body }, response) =>
    response.json(createCompletion(JSON.stringify(body))),
  );
  expect(requestBody).toMatchObject({
    model: 'small',
    max_tokens: 700,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'task', schema: { type: 'object' } },
    },
  });
});

test('skips reasoning that is left in the content', async () => {
  expect(
    await completeWith((_request, response) =>
      response.json(createCompletion('<think>Hm</think>{"a":1}')),
    ),
  ).toEqual({ a: 1 });
});

test.each([
  ...HTTP_FAILURES,
  [
    'content that is not JSON',
    (_request, response) => response.json(createCompletion('Sure! Here it is')),
  ],
  [
    'a reply cut off at the token limit',
    (_request, response) => response.json(createCompletion('{}', 'length')),
  ],
])('rejects %s', async (_name, handler) => {
  await expect(completeWith(handler, 500)).rejects.toThrow();
});
