import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4 = { width: 595, height: 842 };

export async function sharePdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const name = fileName.replace(/\.pdf$/, '').replace(/[\\/:*?"<>|#%]/g, '-');
  const pdf = new File(Paths.cache, `${name}.pdf`);
  if (pdf.exists) pdf.delete();
  await new File(uri).move(pdf);
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
