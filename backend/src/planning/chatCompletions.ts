import * as z from 'zod';
import { fetchJson } from '../fetchJson';
import type { LanguageModel } from './LanguageModel';

const MAX_REPLY_TOKENS = 700;

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

interface ChatCompletionsOptions {
  /** The URL before `/chat/completions`, usually ending in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** An adapter for the OpenAI-compatible chat protocol of llama.cpp, Ollama and vLLM. */
export function createChatCompletionsModel({
  baseUrl,
  modelName,
  apiKey,
  timeoutMs = 40_000,
}: ChatCompletionsOptions): LanguageModel {
  return {
    async complete({ taskName, instructions, data, replySchema }) {
      const reply = await fetchJson(`${baseUrl}/chat/completions`, timeoutMs, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model: modelName,
          max_tokens: MAX_REPLY_TOKENS,
          temperature: 0.2,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: data },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: taskName, schema: replySchema },
          },
        }),
      });
      const [choice] = completionSchema.parse(reply).choices;
      if (choice.finish_reason === 'length')
        throw new Error(`The reply was cut off at max_tokens ${MAX_REPLY_TOKENS}`);
      // By one of its settings, llama.cpp leaves the model's reasoning in the content.
      return JSON.parse(choice.message.content.replace(/^\s*<think>[^]*?<\/think>/, ''));
    },
  };
}
