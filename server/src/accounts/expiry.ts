import type { Context } from '../context';

export async function deleteExpired({ db, clock }: Context): Promise<void> {
  for (const table of ['sessions', 'password_resets', 'attempts'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', clock()).execute();
}
