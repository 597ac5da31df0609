import { z } from 'zod';

const MAX_TOKEN_COUNT = 900;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

/** A client of the chat-completions API under `baseUrl`, as llama.cpp, Ollama and vLLM serve it. */
export function createModelClient({ baseUrl, modelName, apiKey, timeoutMs }) {
  const url = `${baseUrl.replace(/\/+$/, '').replace(/\/v1$/, '')}/v1/chat/completions`;
  return {
    /** Returns the content of the reply to `messages`, which the server constrains to `jsonSchema`. */
    async completeChat(messages, jsonSchema) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model: modelName,
          messages,
          temperature: 0,
          max_tokens: MAX_TOKEN_COUNT,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'answer', schema: jsonSchema },
          },
        }),
        // Logbook data goes to the configured address and nowhere else.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`The model server answered with status ${response.status}`);
      }
      return completionSchema.parse(await response.json()).choices[0].message.content;
    },
  };
}
