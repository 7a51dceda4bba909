// Draws the specimen cards beside this file: `npx tsx test/cases/smartfill/draw.ts`.
// The holders and numbers are invented. It needs the Liberation Sans and DejaVu Sans Mono fonts.
import escapeHtml from 'escape-html';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const WIDTH = 1012;
const HEIGHT = 638;

function text(x: number, y: number, size: number, words: string, style = '') {
  return `<text x="${x}" y="${y}" font-size="${size}" ${style}>${escapeHtml(words)}</text>`;
}

const value = (x: number, y: number, words: string) => text(x, y, 30, words, 'font-weight="bold"');
const label = (x: number, y: number, words: string) => text(x, y, 20, words, 'fill="#34466b"');

function under(x: number, y: number, name: string, words: string) {
  return label(x, y, name) + value(x, y + 36, words);
}

function beside(y: number, name: string, words: string) {
  return label(320, y, name) + value(570, y, words);
}

function heading(issuer: string, title: string) {
  return `${value(48, 68, issuer)}${text(48, 108, 26, title, 'fill="#34466b"')}
    <rect x="48" y="160" width="224" height="290" rx="10" fill="#d3d8de"/>
    <circle cx="160" cy="275" r="56" fill="#a9b2bc"/><path d="M68 450a92 100 0 0 1 184 0" fill="#a9b2bc"/>
    ${text(76, 590, 30, 'SPECIMEN', 'fill="#b5483c"')}`;
}

function zone(lines: string[]) {
  const style = 'font-family="DejaVu Sans Mono" letter-spacing="4"';
  return lines.map((line, index) => text(48, 450 + index * 62, 44, line, style)).join('');
}

async function pdf417(elements: string[]) {
  const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const subfile = `DL${elements.join('\n')}\r`;
  const header = `@\n\x1e\rANSI 636029100001DL0031${String(subfile.length).padStart(4, '0')}`;
  const { image } = await writeBarcode(header + subfile, { format: 'PDF417', scale: 3 });
  const png = Buffer.from(await image!.arrayBuffer()).toString('base64');
  return `<image x="48" y="240" width="916" height="340" href="data:image/png;base64,${png}"/>`;
}

async function cards() {
  return {
    'us-licence': {
      paper: '#eef4ea',
      front: [
        heading('OREGON', 'DRIVER LICENSE'),
        value(320, 190, '4d DLN A4827315'),
        value(320, 250, '1 RIVERA'),
        value(320, 295, '2 MAYA ELENA'),
        text(320, 340, 24, '8 418 ALDER ST, SALEM, OR 97301'),
        value(320, 410, '3 DOB 03/04/1991'),
        value(680, 410, '15 SEX F'),
        value(320, 470, '4a ISS 06/18/2024'),
        value(680, 470, '4b EXP 03/04/2032'),
      ],
      back: [
        label(48, 80, 'CLASS: C - Any single vehicle'),
        await pdf417(
          'DAQA4827315,DCSRIVERA,DACMAYA,DADELENA,DCAC,DCBNONE,DBD06182024,DBB03041991,DBA03042032,DBC2,DAG418 ALDER ST,DAISALEM,DAJOR,DAK973010000,DCGUSA'.split(','),
        ),
      ],
    },
    'uk-licence': {
      paper: '#f8e6ea',
      front: [
        heading('UK', 'DRIVING LICENCE'),
        value(320, 185, '1. HARTLEY'),
        value(320, 230, '2. MR OWEN JAMES'),
        value(320, 295, '3. 11.03.1976 UNITED KINGDOM'),
        value(320, 340, '4a. 05.01.2023'),
        value(620, 340, '4c. DVLA'),
        value(320, 385, '4b. 04.01.2033'),
        value(320, 430, '5. HARTL703116OJ9AB 35'),
        text(320, 510, 24, '8. 12 MILL LANE, YORK'),
        text(320, 580, 24, '9. AM/A/B'),
      ],
      back: [
        value(320, 120, 'B'),
        value(480, 120, '19.01.96'),
        value(700, 120, '10.03.46'),
        label(48, 540, '1. Name 2. First name 3. Date and place of birth 4a. Date of issue'),
        label(48, 575, '4b. Date of expiry 4c. Issued by 5. Licence number'),
      ],
    },
    'id-card': {
      paper: '#e9f0f7',
      front: [
        heading('RÉPUBLIQUE FRANÇAISE', "CARTE NATIONALE D'IDENTITÉ / IDENTITY CARD"),
        under(320, 175, 'NOM / Surname', 'MARCHAND'),
        under(320, 255, 'Prénoms / Given names', 'Camille, Louise'),
        under(320, 335, 'SEXE / Sex', 'F'),
        under(640, 335, 'DATE DE NAISS. / Date of birth', '13 07 1990'),
        under(320, 415, 'LIEU DE NAISSANCE / Place of birth', 'NANTES'),
        under(320, 495, 'N° DU DOCUMENT', 'X4RTBPFW4'),
        under(640, 495, "DATE D'EXPIR. / Expiry date", '11 02 2032'),
      ],
      back: [
        under(48, 80, 'DATE DE DÉLIVRANCE / Date of issue', '12 02 2022'),
        zone(['IDFRAX4RTBPFW46<<<<<<<<<<<<<<<', '9007138F3202115FRA<<<<<<<<<<<6', 'MARCHAND<<CAMILLE<LOUISE<<<<<<']),
      ],
    },
    'residence-permit': {
      paper: '#f3ebf3',
      front: [
        heading('BUNDESREPUBLIK DEUTSCHLAND', 'AUFENTHALTSTITEL'),
        beside(185, 'Name', 'OKAFOR'),
        beside(245, 'Vornamen', 'CHIDI EMEKA'),
        beside(305, 'Geburtsdatum', '2. März 1985'),
        beside(365, 'Staatsangehörigkeit', 'NIGERIA'),
        beside(425, 'Dokumentennummer', 'Y7K42M918'),
        beside(485, 'Gültig bis', '30.09.2029'),
      ],
      back: [
        under(48, 100, 'Ausstellungsdatum', '01.10.2025'),
        under(520, 100, 'Ausstellende Behörde', 'Stadt Leipzig'),
        under(48, 200, 'Geburtsort', 'ENUGU'),
      ],
    },
    'health-card': {
      paper: '#f6f1df',
      front: [
        heading('REINO DE ESPAÑA', 'TARJETA SANITARIA'),
        under(320, 185, 'Apellidos', 'MUÑOZ VIDAL'),
        under(320, 275, 'Nombre', 'MARTA'),
        under(320, 365, 'Fecha de nacimiento', '9 de agosto de 1979'),
        under(320, 455, 'Número de tarjeta', '8072415936'),
      ],
      back: [text(48, 120, 30, 'Fecha de caducidad: 03/04/2030')],
    },
    'eta-email': {
      paper: '#ffffff',
      front: [
        value(48, 68, 'Your ETA has been approved'),
        text(48, 150, 15, 'We have approved your application, and your electronic travel authorisation is valid until 11 November 2028 for all your visits.'),
        text(48, 174, 15, 'It is linked electronically to the passport that you used when you applied, which expires on 19 March 2032. Take it with you.'),
      ],
    },
  };
}

async function draw() {
  const waves = Array.from({ length: 16 }, (_, row) => `M0 ${row * 42}q126 50 253 0t253 0t253 0t253 0`);
  for (const [name, { paper, ...sides }] of Object.entries(await cards())) {
    for (const [side, parts] of Object.entries(sides)) {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="Liberation Sans" fill="#15191e">
        <rect width="100%" height="100%" fill="${paper}"/>
        <path d="${waves.join('')}" fill="none" stroke="#34466b" opacity="0.1"/>${parts.join('')}</svg>`;
      await sharp(Buffer.from(svg))
        .jpeg({ quality: 60, mozjpeg: true })
        .toFile(path.join(__dirname, `${name}-${side}.jpg`));
    }
  }
}

draw();
