import express, { type Router } from 'express';
import { ENGLISH_TEMPLATES } from './englishTemplates';
import { NEPALI_TEMPLATES } from './nepaliTemplates';
import { REPLY_WRITERS } from './replyWriters';

export const MODEL_MODES = ['answer', 'fail', 'stall'] as const;

/** Speaks the chat protocol, and answers from the records in the request with fixed templates. */
export class StandInModel {
  mode: (typeof MODEL_MODES)[number] = 'answer';

  setMode(mode: StandInModel['mode']): void {
    this.mode = mode;
  }

  createRouter(): Router {
    return express.Router().post('/chat/completions', express.json(), ({ body }, response) => {
      if (this.mode === 'stall') return;
      if (this.mode === 'fail') {
        response
          .status(503)
          .json({ error: { code: 503, message: 'Loading model', type: 'unavailable_error' } });
        return;
      }
      const writeReply =
        REPLY_WRITERS[body.response_format.json_schema.name as keyof typeof REPLY_WRITERS];
      const templates = body.messages[0].content.includes('Write in Nepali')
        ? NEPALI_TEMPLATES
        : ENGLISH_TEMPLATES;
      const content = JSON.stringify(
        writeReply(JSON.parse(body.messages.at(-1).content), templates),
      );
      response.json({
        choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
      });
    });
  }
}
