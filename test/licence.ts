/** An Oregon licence as the fake camera sees it. Only its barcode gives the middle name. */
export const LICENCE_FRONT = {
  rows: [
    'OREGON',
    'DRIVER LICENSE',
    'DLN A4827315',
    'LN RIVERA',
    'FN MAYA',
    'DOB 03/24/1991',
    'EXP 03/24/2032',
  ],
};

export const LICENCE_BARCODE =
  '@\n\u001e\rANSI 636029090001DL00310080DLDAQA4827315\nDCSRIVERA\nDACMAYA\nDADELENA\n' +
  'DBB03241991\nDBA03242032\nDCGUSA\r';

export const LICENCE_BACK = { rows: [], barcodes: [LICENCE_BARCODE] };
