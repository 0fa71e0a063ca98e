import { LIMITS } from '@lotlight/domain/limits';
import { z } from 'zod';
import type { Settings } from '../settings';

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

type ProviderSettings = Pick<
  Settings,
  'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY'
>;

const completionSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }) }),
  ),
});

/** Logs show an error's code and never its message, so the code tells the cause. */
export class ProviderError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`AI provider: ${code}`);
    this.code = code;
  }
}

async function boundedText({ body }: Response) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > LIMITS.generationBytes) {
      throw new ProviderError('answer too large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** One chat completion. Providers disagree on the token cap's name, so none is sent. */
export async function complete(
  { AI_BASE_URL, AI_MODEL, AI_API_KEY }: ProviderSettings,
  messages: ChatMessage[],
  signal = AbortSignal.timeout(LIMITS.generationSeconds * 1000),
): Promise<string> {
  if (!AI_BASE_URL) {
    throw new ProviderError('AI_BASE_URL is not set');
  }
  const response = await fetch(`${AI_BASE_URL}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` }),
    },
    body: JSON.stringify({ model: AI_MODEL, messages }),
    redirect: 'error',
    signal,
  });
  const body = await boundedText(response);
  if (!response.ok) {
    throw new ProviderError(`HTTP ${response.status}`);
  }
  const { choices } = completionSchema.parse(JSON.parse(body));
  return choices[0]?.message.content ?? '';
}
