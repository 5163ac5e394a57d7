export interface Log {
  info(text: string): void;
  error(text: string, cause?: unknown): void;
}

/** Only the message and the stack: drivers and HTTP clients hang rows, bodies and headers on their errors. */
function described(cause: unknown): string {
  if (!(cause instanceof Error)) return '';
  // A message may quote the amount that it choked on. Those of system calls hold only addresses and paths.
  const message = 'syscall' in cause ? cause.message : cause.message.replace(/\d+/g, '#');
  const frames = (cause.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return [`: ${cause.name}: ${message}`, ...frames].join('\n');
}

export const consoleLog: Log = {
  info: (text) => console.log(text),
  error: (text, cause) => console.error(`${new Date().toISOString()} ${text}${described(cause)}`),
};
