interface PdfOptions {
  /** In points. */
  size?: [width: number, height: number];
  isLocked?: boolean;
}

export const E_VISA = [
  'REPUBLIC OF KENYA',
  'ELECTRONIC VISA',
  'Visa number: 947F3927P',
  'Surname: OKAFOR',
  'Given names: ADAEZE',
  'Date of birth: 14 JUN 1988',
  'Date of expiry: 09 MAR 2028',
];

// No password gives these keys, so a reader asks for one.
const KEY = `<${'ab'.repeat(32)}>`;
const LOCK = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${KEY} /U ${KEY} >>`;
const FONTS = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';

function pageObjects(rows: string[], number: number, [width, height]: number[]) {
  const start = `BT /F ${width / 45} Tf ${width / 22} TL ${width / 10} ${height - width / 10} Td`;
  const text = `${start} ${rows.map((row) => `(${row}) '`).join(' ')} ET`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Resources << ${FONTS} >> /Contents ${number + 1} 0 R >>`,
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
  ];
}

/** A real PDF with these rows of text on each page, as a file to pick. */
export function pdfFile(pages: string[][], { size = [595, 842], isLocked }: PdfOptions = {}) {
  const numbers = pages.map((_, index) => 3 + 2 * index);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${numbers.map((number) => `${number} 0 R`).join(' ')}] >>`,
    ...pages.flatMap((rows, index) => pageObjects(rows, numbers[index], size)),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isLocked ? LOCK : ''} >>`;
  const buffer = Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
  return { name: 'visa.pdf', mimeType: 'application/pdf', buffer };
}
