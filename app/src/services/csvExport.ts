import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFile = () => new File(Paths.cache, 'statement.csv');

export async function exportCsv(text: string, title: string): Promise<void> {
  const file = exportFile();
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: title,
  });
}

/** The receiving app may read the file after the share sheet closes, so it stays until sign-out. */
export function discardExport(): void {
  const file = exportFile();
  if (file.exists) file.delete();
}
