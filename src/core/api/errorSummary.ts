import * as z from 'zod';

const MAX_FRAME_COUNT = 30;

/** Captures the source and the `line:column` that end a Hermes or V8 stack line. */
const STACK_LINE_PATTERN = /^\s+at (?:.*[ (])?([^ (]+):(\d+:\d+)\)?$/;

/** Metro writes a bundle URL's query as `//&…` for a phone and as `?…` for a browser. */
const URL_QUERY_PATTERN = /(\?|\/\/&).*$/;
const DIRECTORY_PATTERN = /^.*[/\\]/;

const errorClassSchema = z.string().regex(/^[A-Za-z_$][\w$]{0,63}$/);

/** `file:line:column`, the form that a source map resolves to a function and a source line. */
const frameSchema = z
  .string()
  .regex(/^[\w.-]{1,80}\.([cm]?js|tsx?|bundle|jsbundle|hbc):\d{1,9}:\d{1,9}$/);

export const errorSummarySchema = z.strictObject({
  errorClass: errorClassSchema,
  frames: z.array(frameSchema).max(MAX_FRAME_COUNT),
});

type ErrorSummary = z.infer<typeof errorSummarySchema>;

/**
 * Reduces a thrown value to its class and code positions. The message, `error.name` and function
 * names are omitted, because each can be computed from user text at run time.
 */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { errorClass: 'NonError', frames: [] };
  return {
    errorClass: errorClassSchema.catch('Error').parse(error.constructor.name),
    frames: listStackLines(error)
      .flatMap((stackLine) => parseFrame(stackLine) ?? [])
      .slice(0, MAX_FRAME_COUNT),
  };
}

/** Returns the lines of `stack` after `message`, or none if the end of `message` is unknown. */
function listStackLines({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  const [, ...stackLines] = stack.slice(messageIndex + message.length).split('\n');
  return stackLines;
}

function parseFrame(stackLine: string): string | undefined {
  const [, source, position] = STACK_LINE_PATTERN.exec(stackLine) ?? [];
  if (source === undefined || position === undefined) return undefined;
  const fileName = source.replace(URL_QUERY_PATTERN, '').replace(DIRECTORY_PATTERN, '');
  return frameSchema.safeParse(`${fileName}:${position}`).data;
}
