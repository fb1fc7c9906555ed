import { PDFDocument } from 'pdf-lib';

export async function createPdf(fileName: string, lines: string[]): Promise<File> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(lines.join('\n'), { x: 60, y: page.getHeight() - 80, size: 14, lineHeight: 24 });
  return new File([Buffer.from(await pdf.save())], fileName, { type: 'application/pdf' });
}
