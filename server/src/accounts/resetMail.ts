import type { Language } from '@consolidation/core';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Context } from '../context';

export const CODE_MINUTES = 30;

const WORDING: Record<Language, (code: string) => { subject: string; text: string }> = {
  'pt-BR': (code) => ({
    subject: 'Seu código para redefinir a senha',
    text: `Seu código do Investment Consolidation é:\n\n${code}\n\nEle vale por ${CODE_MINUTES} minutos e só pode ser usado uma vez.\nSe você não fez este pedido, ignore esta mensagem: sua senha continua a mesma.\n`,
  }),
  en: (code) => ({
    subject: 'Your password reset code',
    text: `Your Investment Consolidation code is:\n\n${code}\n\nIt lasts ${CODE_MINUTES} minutes and works once.\nIf you did not ask for it, ignore this message: your password stays the same.\n`,
  }),
};

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** With no SMTP server, the message is left in a folder for the operator to pass on. */
export async function mailResetCode(
  { settings, log, clock }: Context,
  to: string,
  language: Language,
  code: string,
) {
  const { subject, text } = WORDING[language](code);
  if (settings.smtpUrl) {
    const transport = createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS });
    await transport.sendMail({ from: settings.mailFrom, to: { name: '', address: to }, subject, text });
    return;
  }
  const folder = join(settings.dataDir, 'mail');
  const file = join(folder, `${clock()}-${randomUUID()}.txt`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
  log.info(`SMTP_URL is not set, so a password reset message was saved as ${file}`);
}
